import { useTranslate } from '@/hooks/useTranslate';

import { Button } from './Button';
import { Row } from './Flex';
import { Sheet, type SheetProps } from './Sheet';
import { Text } from './Text';

interface Question {
  confirmLabel: string;
  onConfirm: () => void;
  onClose: () => void;
  isDestructive?: boolean;
}

export function PromptButtons({ confirmLabel, onConfirm, onClose, isDestructive }: Question) {
  const t = useTranslate();
  const kind = isDestructive ? 'danger' : 'main';
  return (
    <Row wrap gap="snug">
      <Button grow testID="cancel" label={t('common.cancel')} onPress={onClose} />
      <Button grow testID="confirm" kind={kind} label={confirmLabel} onPress={onConfirm} />
    </Row>
  );
}

/** A sheet that asks before it acts. */
export function Prompt({
  title,
  children,
  ...question
}: Question & Pick<SheetProps, 'title' | 'children'>) {
  return (
    <Sheet title={title} onClose={question.onClose} footer={<PromptButtons {...question} />}>
      {children}
    </Sheet>
  );
}

/** Asks before something is lost, and closes on either answer. */
export function Warning({
  text,
  onConfirm,
  ...prompt
}: Question & { title: string; text: string }) {
  const confirm = () => {
    prompt.onClose();
    onConfirm();
  };
  return (
    <Prompt {...prompt} isDestructive onConfirm={confirm}>
      <Text>{text}</Text>
    </Prompt>
  );
}
