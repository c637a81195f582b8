import { useState } from 'react';

import { useTranslate } from '@/hooks/useTranslate';
import type { ColumnOptions } from '@/lib/column';
import { tableText } from '@/lib/input/table';
import { changeModel } from '@/state/model';
import { typeTable, useTableText } from '@/state/tables';
import { Card } from '@/ui/Card';
import { Choice } from '@/ui/Choice';

import { TableEditor } from './TableEditor';

const CURVES = ['alpha', 'table'] as const;

export function CurveOptions({ table }: Pick<ColumnOptions, 'table'>) {
  const t = useTranslate();
  const typed = useTableText(({ text }) => text);
  const [wantsTable, setWantsTable] = useState(false);
  const text = typed ?? (table ? tableText(table) : '');
  const curve = table || wantsTable ? 'table' : 'alpha';

  const choose = (chosen: typeof curve) => {
    setWantsTable(chosen === 'table');
    if (chosen === 'table' || !table) return;
    // The text stays, so that going back to the table is one tap.
    typeTable(text);
    changeModel({ table: undefined });
  };

  return (
    <Card title={t('model.curve.title')} note={t('model.curve.about')} gap="snug">
      <Choice
        name="curve"
        label={t('model.curve.title')}
        options={CURVES}
        textOf={(option) => t(`model.curve.${option}`)}
        chosen={curve}
        onChoose={choose}
      />
      {curve === 'table' && <TableEditor text={text} inUse={table} />}
    </Card>
  );
}
