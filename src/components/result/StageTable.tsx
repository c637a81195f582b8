import type { Ref } from 'react';
import { View } from 'react-native';

import { useGradualCount } from '@/hooks/useGradualCount';
import { useTranslate } from '@/hooks/useTranslate';
import type { Calculation } from '@/lib/calculation';
import { textWidth } from '@/lib/plot/scene';
import { stageColumns } from '@/lib/report/stageTable';
import type { Translate } from '@/lib/text/message';
import { SPACE, TOUCH, TYPE_SCALE } from '@/theme';
import { Card } from '@/ui/Card';
import { Text } from '@/ui/Text';
import { scaled } from '@/ui/typeface';

import type { SelectionProps } from './selection';
import { StageDetail } from './StageDetail';
import { type SizedColumn, StageHeadings, StageRow } from './StageRow';

const WORD_WIDTHS: Partial<Record<SizedColumn['id'], number>> = { section: 50, mark: 54 };

/** Numbers are longest at the two ends of the column, so those rows set the widths. */
function sizedColumns({ options, result }: Calculation, t: Translate): SizedColumn[] {
  const ends = [...result.stages.slice(0, 3), ...result.stages.slice(-3)];
  return stageColumns(options, t).map((column) => {
    const widths = ends.map((stage) => textWidth(column.cell(stage), TYPE_SCALE.number[1]));
    const width = scaled(WORD_WIDTHS[column.id] ?? Math.ceil(Math.max(...widths)) + SPACE.tight);
    return { ...column, style: { minWidth: width, flexBasis: width, flexGrow: 1 } };
  });
}

interface Props extends SelectionProps {
  evidenceRef: Ref<View>;
  ref: Ref<View>;
}

export function StageTable({ calculation, selected, onSelect, evidenceRef, ref }: Props) {
  const t = useTranslate();
  const { stages } = calculation.result;
  const columns = sizedColumns(calculation, t);
  const built = useGradualCount(stages);
  const open = selected ?? 0;

  const rows = stages.flatMap((stage) => {
    const { n } = stage;
    if (n > built && n !== open) return [];
    const row = <StageRow key={n} {...{ stage, columns, onSelect }} isSelected={n === open} />;
    if (n !== open) return row;
    return [
      <View key="unbuilt" style={{ height: Math.max(0, n - 1 - built) * TOUCH }} />,
      row,
      <StageDetail
        key="evidence"
        {...{ calculation, stage }}
        ref={evidenceRef}
        onClose={() => onSelect(null)}
      />,
    ];
  });

  return (
    <Card tight ref={ref} gap="none" title={t('result.table.title')} testID="stage-table">
      <Text variant="small" tone="soft" style={{ margin: 6, marginTop: 2 }}>
        {t('result.table.note')}
      </Text>
      <StageHeadings columns={columns} />
      {rows}
      <View style={{ height: (stages.length - Math.max(built, open)) * TOUCH }} />
    </Card>
  );
}
