import { useTranslate } from '@/hooks/useTranslate';
import { fullName } from '@/lib/worksheet/revisions';
import type { Worksheet } from '@/lib/worksheet/schema';
import { worksheets } from '@/state/worksheets';
import { Warning } from '@/ui/Prompt';

interface Props {
  worksheet: Worksheet;
  onClose: () => void;
  onDeleted?: () => void;
}

export function DeletePrompt({ worksheet, onClose, onDeleted }: Props) {
  const t = useTranslate();
  return (
    <Warning
      title={t('worksheets.deleteTitle')}
      text={t('worksheets.deleteText', { name: fullName(worksheet) })}
      confirmLabel={t('common.delete')}
      onConfirm={() => worksheets.remove(worksheet.id) && onDeleted?.()}
      onClose={onClose}
    />
  );
}
