import { type ErrorBoundaryProps, router } from 'expo-router';

import { useTranslate } from '@/hooks/useTranslate';
import { Button } from '@/ui/Button';
import { Placeholder } from '@/ui/Placeholder';
import { Screen } from '@/ui/Screen';
import { Scroller } from '@/ui/Scroller';

interface Props {
  kind: 'notFound' | 'failed' | 'gone';
  onPress: () => void;
}

/** A dead end, with the one way out of it. */
export function Trouble({ kind, onPress }: Props) {
  const t = useTranslate();
  return (
    <Screen title={t(`trouble.${kind}.title`)}>
      <Scroller>
        <Placeholder testID={`trouble-${kind}`} text={t(`trouble.${kind}.text`)}>
          <Button kind="main" label={t(`trouble.${kind}.way`)} testID="back" onPress={onPress} />
        </Placeholder>
      </Scroller>
    </Screen>
  );
}

export function NotFoundScreen() {
  return <Trouble kind="notFound" onPress={() => router.replace('/')} />;
}

export function FailureScreen({ retry }: ErrorBoundaryProps) {
  return <Trouble kind="failed" onPress={retry} />;
}
