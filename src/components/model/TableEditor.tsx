import { useDeferredValue, useState } from 'react';

import { Chart } from '@/components/plot/Chart';
import { useTranslate } from '@/hooks/useTranslate';
import type { EquilibriumTable } from '@/lib/column';
import { newId } from '@/lib/device/ids';
import { tableDiagram, tableMessages } from '@/lib/diagram/table';
import { readTable, type TableReading, tableText } from '@/lib/input/table';
import { sentences } from '@/lib/text/message';
import { putTableToUse } from '@/state/model';
import { keepTable, typeTable } from '@/state/tables';
import { Button } from '@/ui/Button';
import { Field } from '@/ui/Field';
import { FieldError } from '@/ui/FieldError';
import { NamePrompt } from '@/ui/NamePrompt';
import { Notice } from '@/ui/Notice';
import { Text } from '@/ui/Text';

function Preview({ table, notes, inUse }: TableReading & { inUse?: EquilibriumTable }) {
  const t = useTranslate();
  /** The id to keep it under, while its name is being asked for. */
  const [id, setId] = useState<string | null>(null);
  const isInUse = !!inUse && tableText(inUse) === tableText(table);

  const keep = (name: string) => {
    if (!id || !keepTable(id, { ...table, name })) return;
    setId(null);
    if (isInUse) putTableToUse({ ...table, name });
  };

  return (
    <>
      <Text variant="small" testID="table-read">
        {sentences([...tableMessages(table), ...notes], t)}
      </Text>
      <Chart testID="table-chart" diagram={tableDiagram(table, t)} maxWidth={340} />
      {isInUse ? (
        <Notice kind="attention" icon="check-circle" text={t('model.table.inUse')} />
      ) : (
        <Button
          kind="main"
          icon="check"
          label={t('model.table.use')}
          testID="use-table"
          onPress={() => putTableToUse(table)}
        />
      )}
      <Button
        icon="save"
        label={t('model.kept.keep')}
        testID="keep-table"
        onPress={() => setId(newId())}
      />
      {id && <NamePrompt title={t('model.kept.keep')} onName={keep} onClose={() => setId(null)} />}
    </>
  );
}

/** The table's text, and what was read from it, plotted before it is used. */
export function TableEditor({ text, inUse }: { text: string; inUse?: EquilibriumTable }) {
  const t = useTranslate();
  const settled = useDeferredValue(text);
  const reading = settled.trim() === '' ? null : readTable(settled);
  return (
    <>
      <Field
        multiline
        name="table"
        takes="text"
        autoCapitalize="none"
        label={t('model.table.field')}
        value={text}
        invalid={!!reading?.error}
        onChangeText={typeTable}
      />
      <FieldError name="table" error={reading?.error} />
      {reading?.value && <Preview {...reading.value} inUse={inUse} />}
    </>
  );
}
