import { router } from 'expo-router';

import { ResultView } from '@/components/result/ResultView';
import { ShareButton } from '@/components/share/ShareButton';
import { RevisionBanner } from '@/components/worksheets/RevisionBanner';
import { useDraftReading } from '@/hooks/useDraftReading';
import { useTranslate } from '@/hooks/useTranslate';
import { selectStage, useDraft } from '@/state/draft';
import { MenuItem } from '@/ui/MenuItem';
import { Screen } from '@/ui/Screen';

import { SpecFields } from './SpecFields';
import { ToolsMenu } from './ToolsMenu';
import { NoChartYet, SpecErrors } from './Unsettled';
import { WorkbenchActions } from './WorkbenchActions';

export function WorkbenchScreen() {
  const t = useTranslate();
  const { reading, calculation } = useDraftReading();
  const selected = useDraft((draft) => draft.selectedStage);
  const revising = useDraft((draft) => draft.revising);

  const inputs = (
    <>
      {revising && <RevisionBanner parent={revising} />}
      <SpecFields reading={reading} />
      <SpecErrors reading={reading} />
      {calculation?.problem && (
        <MenuItem
          icon="book-open"
          title={t('problem.attached')}
          detail={t('problem.attachedDetail')}
          testID="problem-attached"
          onPress={() => router.navigate('/problem')}
        />
      )}
    </>
  );
  return (
    <Screen title={t('tab.workbench')} tools={<ToolsMenu />}>
      <ResultView
        calculation={calculation}
        selected={selected}
        onSelect={selectStage}
        lead={inputs}
        standIn={(height) => <NoChartYet reading={reading} height={height} />}
        share={calculation && <ShareButton calculation={calculation} saved={null} />}
        actions={<WorkbenchActions calculation={calculation} canCompare={!!reading.separation} />}
      />
    </Screen>
  );
}
