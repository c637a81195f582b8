import { backToWorkbench } from '@/components/workbench/links';
import { useTranslate } from '@/hooks/useTranslate';
import { modelText } from '@/lib/working/verdict';
import { useDraft } from '@/state/draft';
import { changeModel } from '@/state/model';
import { Button } from '@/ui/Button';
import { Card } from '@/ui/Card';
import { Choice } from '@/ui/Choice';
import { Columns } from '@/ui/Columns';
import { Notice } from '@/ui/Notice';
import { Screen } from '@/ui/Screen';

import { CurveOptions } from './CurveOptions';
import { EfficiencyOptions } from './EfficiencyOptions';
import { KeptTables } from './KeptTables';

const CONDENSERS = ['total', 'partial'] as const;

export function ModelScreen() {
  const t = useTranslate();
  const options = useDraft((draft) => draft.options);
  return (
    <Screen title={t('model.title')} onBack={backToWorkbench}>
      <Columns
        first={
          <>
            <CurveOptions table={options.table} />
            <KeptTables table={options.table} />
          </>
        }
        second={
          <>
            <EfficiencyOptions options={options} />
            <Card title={t('model.condenser.title')} note={t('model.condenser.about')} gap="snug">
              <Choice
                name="condenser"
                label={t('model.condenser.title')}
                options={CONDENSERS}
                textOf={(condenser) => t(`model.condenser.${condenser}`)}
                chosen={options.condenser ?? 'total'}
                onChoose={(condenser) => changeModel({ condenser })}
              />
            </Card>
            <Notice
              role="status"
              testID="model-in-use"
              text={modelText(options, t) ?? t('model.isDefault')}
            />
            <Button icon="arrow-left" label={t('common.toWorkbench')} onPress={backToWorkbench} />
          </>
        }
      />
    </Screen>
  );
}
