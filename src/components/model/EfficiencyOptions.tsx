import { useState } from 'react';

import { useTranslate } from '@/hooks/useTranslate';
import type { ColumnOptions } from '@/lib/column';
import { readEfficiency } from '@/lib/input/efficiency';
import { exactText } from '@/lib/text/format';
import { changeModel } from '@/state/model';
import { Card } from '@/ui/Card';
import { Choice } from '@/ui/Choice';
import { Field } from '@/ui/Field';
import { FieldError } from '@/ui/FieldError';

const KINDS = ['none', 'overall', 'murphree'] as const;

interface Entered {
  kind: (typeof KINDS)[number];
  /** Null until the field is touched. */
  text: string | null;
}

function enteredFrom({ overall, murphree }: ColumnOptions): Entered {
  if (murphree) return { kind: 'murphree', text: exactText(murphree) };
  return overall ? { kind: 'overall', text: exactText(overall) } : { kind: 'none', text: null };
}

/** One kind at a time. An efficiency is in force only while its field is right. */
export function EfficiencyOptions({ options }: { options: ColumnOptions }) {
  const t = useTranslate();
  const [{ kind, text }, setEntered] = useState(() => enteredFrom(options));
  const error = text === null ? null : readEfficiency(text).error;

  const enter = (entered: Entered) => {
    setEntered(entered);
    const valueFor = (wanted: Entered['kind']) =>
      entered.kind === wanted ? readEfficiency(entered.text ?? '').value : undefined;
    changeModel({ overall: valueFor('overall'), murphree: valueFor('murphree') });
  };

  return (
    <Card title={t('model.efficiency.title')} note={t('model.efficiency.about')} gap="snug">
      <Choice
        name="efficiency"
        label={t('model.efficiency.title')}
        options={KINDS}
        textOf={(option) => t(`model.efficiency.${option}`)}
        chosen={kind}
        onChoose={(chosen) => enter({ kind: chosen, text })}
      />
      {kind !== 'none' && (
        <>
          <Field
            name="efficiency"
            symbol="E"
            label={t('model.efficiency.field')}
            value={text ?? ''}
            invalid={!!error}
            onChangeText={(typed) => enter({ kind, text: typed })}
          />
          <FieldError name="efficiency" error={error} />
        </>
      )}
    </Card>
  );
}
