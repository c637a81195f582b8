import { CopySummaryButton } from '@/components/result/CopySummaryButton';
import { ResultView } from '@/components/result/ResultView';
import { useDraftReading } from '@/hooks/useDraftReading';
import { useTranslate } from '@/hooks/useTranslate';
import { selectStage, useDraft } from '@/state/draft';
import { Screen } from '@/ui/Screen';

import { SpecFields } from './SpecFields';
import { NoChartYet, SpecErrors } from './Unsettled';

export function WorkbenchScreen() {
  const t = useTranslate();
  const { reading, calculation } = useDraftReading();
  const selected = useDraft((draft) => draft.selectedStage);
  return (
    <Screen title={t('tab.workbench')}>
      <ResultView
        calculation={calculation}
        selected={selected}
        onSelect={selectStage}
        lead={
          <>
            <SpecFields reading={reading} />
            <SpecErrors reading={reading} />
          </>
        }
        standIn={(height) => <NoChartYet reading={reading} height={height} />}
        share={null}
        actions={<CopySummaryButton calculation={calculation} saved={null} />}
      />
    </Screen>
  );
}
