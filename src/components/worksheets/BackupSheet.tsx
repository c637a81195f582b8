import { useState } from 'react';

import { useTranslate } from '@/hooks/useTranslate';
import type { Reading } from '@/lib/input/number';
import { type Message, sentences } from '@/lib/text/message';
import { backUpEverything, restoreFromFile } from '@/state/backup';
import { FieldError } from '@/ui/FieldError';
import { MenuItem } from '@/ui/MenuItem';
import { Notice } from '@/ui/Notice';
import { Sheet } from '@/ui/Sheet';
import { Text } from '@/ui/Text';

export function BackupSheet({ onClose }: { onClose: () => void }) {
  const t = useTranslate();
  const [outcome, setOutcome] = useState<Reading<Message[]> | null>(null);
  const report = outcome?.value ? sentences(outcome.value, t) : null;
  return (
    <Sheet title={t('worksheets.backup.title')} onClose={onClose}>
      <Text variant="small" tone="soft">
        {t('worksheets.backup.why')}
      </Text>
      <MenuItem
        icon="download"
        title={t('worksheets.backup.all')}
        detail={t('worksheets.backup.allDetail')}
        testID="backup-all"
        onPress={backUpEverything}
      />
      <MenuItem
        icon="upload"
        title={t('worksheets.backup.restore')}
        detail={t('worksheets.backup.restoreDetail')}
        testID="restore"
        onPress={() => restoreFromFile().then(setOutcome)}
      />
      <FieldError name="restore" error={outcome?.error} />
      {report && (
        <Notice role="alert" kind="attention" icon="check" testID="restored" text={report} />
      )}
    </Sheet>
  );
}
