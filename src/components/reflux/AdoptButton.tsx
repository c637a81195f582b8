import { router } from 'expo-router';

import { useTranslate } from '@/hooks/useTranslate';
import { decimal } from '@/lib/text/format';
import { fillDraft } from '@/state/draft';
import { Button } from '@/ui/Button';

export function AdoptButton({ R, testID }: { R: number; testID: string }) {
  const t = useTranslate();
  const adopt = () => {
    fillDraft({ R });
    router.navigate('/');
  };
  const label = t('reflux.adopt', { R: decimal(R) });
  return <Button kind="main" icon="check" label={label} testID={testID} onPress={adopt} />;
}
