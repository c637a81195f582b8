import { useState } from 'react';

import { useTranslate } from '@/hooks/useTranslate';
import type { Worksheet } from '@/lib/worksheet/schema';
import { renameWorksheet } from '@/state/worksheets';
import { IconButton } from '@/ui/IconButton';
import { NamePrompt } from '@/ui/NamePrompt';

import { DeletePrompt } from './DeletePrompt';

export function DetailTools({
  worksheet,
  onDeleted,
}: {
  worksheet: Worksheet;
  onDeleted: () => void;
}) {
  const t = useTranslate();
  const [prompt, setPrompt] = useState<'rename' | 'delete' | null>(null);
  const close = () => setPrompt(null);
  return (
    <>
      <IconButton
        icon="edit-2"
        label={t('worksheets.rename')}
        testID="rename"
        onPress={() => setPrompt('rename')}
      />
      <IconButton
        icon="trash-2"
        label={t('common.delete')}
        testID="delete"
        onPress={() => setPrompt('delete')}
      />
      {prompt === 'rename' && (
        <NamePrompt
          title={t('worksheets.rename')}
          initial={worksheet.title}
          onName={(title) => renameWorksheet(worksheet.id, title) && close()}
          onClose={close}
        />
      )}
      {prompt === 'delete' && (
        <DeletePrompt worksheet={worksheet} onClose={close} onDeleted={onDeleted} />
      )}
    </>
  );
}
