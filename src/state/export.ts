import type { MessageKey } from '@/i18n';
import { copyText } from '@/lib/device/clipboard';
import { feel } from '@/lib/device/haptics';

import { toastDone, toastError } from './toast';

export async function copyWithToast(text: string, done: MessageKey): Promise<void> {
  try {
    await copyText(text);
    feel('success');
    toastDone(done);
  } catch {
    toastError('common.copyFailed');
  }
}
