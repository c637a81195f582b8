import { memo } from 'react';

import { themedStyles } from '@/hooks/useTheme';
import type { Stage } from '@/lib/column';
import type { StageColumn } from '@/lib/report/stageTable';
import { type Colour, SPACE } from '@/theme';
import { Row } from '@/ui/Flex';
import { Tappable } from '@/ui/Tappable';
import { Text } from '@/ui/Text';

export interface SizedColumn extends StageColumn {
  style: { minWidth: number; flexGrow: number; flexBasis: number };
}

export function StageHeadings({ columns }: { columns: readonly SizedColumn[] }) {
  const styles = useStyles();
  return (
    <Row aria-hidden gap="none" style={[styles.row, styles.headings]}>
      {columns.map(({ id, heading, style }) => (
        <Text key={id} variant="label" tone="soft" style={style}>
          {id === 'mark' ? '' : heading}
        </Text>
      ))}
    </Row>
  );
}

interface Props {
  stage: Stage;
  columns: readonly SizedColumn[];
  isSelected: boolean;
  onSelect: (stage: number) => void;
}

export const StageRow = memo(function StageRow({ stage, columns, isSelected, onSelect }: Props) {
  const styles = useStyles();
  const cells = columns.map((column) => ({ ...column, text: column.cell(stage) }));
  const toneOf = (id: StageColumn['id']): Colour => {
    if (isSelected) return 'onBright';
    return id === 'section' ? stage.section : 'ink';
  };
  return (
    <Tappable
      testID={`stage-row-${stage.n}`}
      label={cells.flatMap(({ heading, text }) => (text ? `${heading} ${text}` : [])).join(', ')}
      aria-expanded={isSelected}
      onPress={() => onSelect(stage.n)}
      style={[styles.row, stage.isFeed && styles.feed, isSelected && styles.selected]}
    >
      {cells.map(({ id, text, style }) => (
        <Text
          key={id}
          variant={id === 'section' || id === 'mark' ? 'label' : 'number'}
          tone={toneOf(id)}
          style={style}
        >
          {text}
        </Text>
      ))}
    </Tappable>
  );
});

const useStyles = themedStyles((palette) => ({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    paddingLeft: 6,
  },
  headings: { paddingVertical: SPACE.hair },
  feed: { backgroundColor: palette.well },
  selected: { backgroundColor: palette.selection },
}));
