import { TRANSLATORS } from '@/i18n';
import { plain } from '@/lib/text/notation';

export const english = (message) => plain(TRANSLATORS.en(message));
