import { useTranslate } from '@/hooks/useTranslate';

import { Button } from './Button';
import { Row } from './Flex';
import { Sheet, type SheetProps } from './Sheet';

export interface PromptProps extends Omit<SheetProps, 'footer'> {
  confirmLabel: string;
  onConfirm: () => void;
  isDestructive?: boolean;
}

/** A sheet that asks before it acts. */
export function Prompt({ confirmLabel, onConfirm, isDestructive, ...sheet }: PromptProps) {
  const t = useTranslate();
  const kind = isDestructive ? 'danger' : 'main';
  return (
    <Sheet
      {...sheet}
      footer={
        <Row wrap gap="snug">
          <Button grow testID="cancel" label={t('common.cancel')} onPress={sheet.onClose} />
          <Button grow testID="confirm" kind={kind} label={confirmLabel} onPress={onConfirm} />
        </Row>
      }
    />
  );
}
