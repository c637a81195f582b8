import { memo } from 'react';

import { themedStyles } from '@/hooks/useTheme';
import { SPACE } from '@/theme';
import { Row } from '@/ui/Flex';
import { Tappable } from '@/ui/Tappable';
import { Text } from '@/ui/Text';

import type { SizedColumn } from './sizedColumns';

export function TableHeadings<Item>({ columns }: { columns: readonly SizedColumn<Item>[] }) {
  const styles = useStyles();
  return (
    <Row aria-hidden gap="none" style={[styles.row, styles.headings]}>
      {columns.map(({ id, heading, isRemark, style }) => (
        <Text key={id} variant="label" tone="soft" style={style}>
          {isRemark ? '' : heading}
        </Text>
      ))}
    </Row>
  );
}

interface Props<Item> {
  item: Item;
  index: number;
  columns: readonly SizedColumn<Item>[];
  isOpen: boolean;
  isMarked: boolean;
  /** A line under the cells. */
  note?: string;
  onOpen: (index: number) => void;
  testID: string;
}

function ItemRow<Item>(props: Props<Item>) {
  const { item, index, columns, isOpen, isMarked, note, onOpen, testID } = props;
  const styles = useStyles();
  const cells = columns.map((column) => ({ ...column, text: column.cell(item) }));
  const spoken = cells.flatMap(({ heading, text }) => (text ? `${heading} ${text}` : []));
  return (
    <Tappable
      testID={testID}
      label={spoken.concat(note ?? []).join(', ')}
      aria-expanded={isOpen}
      onPress={() => onOpen(index)}
      style={[styles.row, isMarked && styles.marked, isOpen && styles.open]}
    >
      {cells.map(({ id, text, wordWidth, toneOf, style }) => (
        <Text
          key={id}
          variant={wordWidth ? 'label' : 'number'}
          tone={isOpen ? 'onBright' : toneOf?.(item)}
          style={style}
        >
          {text}
        </Text>
      ))}
      {note && (
        <Text variant="label" tone={isOpen ? 'onBright' : 'q'} style={styles.note}>
          {note}
        </Text>
      )}
    </Tappable>
  );
}

export const TableRow = memo(ItemRow) as typeof ItemRow;

const useStyles = themedStyles((palette) => ({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    paddingLeft: 6,
    paddingVertical: SPACE.hair,
  },
  headings: { paddingTop: 0 },
  note: { flexBasis: '100%' },
  marked: { backgroundColor: palette.well },
  open: { backgroundColor: palette.selection },
}));
