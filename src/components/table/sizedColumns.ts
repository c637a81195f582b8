import type { TextStyle } from 'react-native';

import { textWidth } from '@/lib/plot/scene';
import type { TableColumn } from '@/lib/text/rows';
import { type Colour, TYPE_SCALE } from '@/theme';
import { scaled } from '@/ui/typeface';

export interface ColumnLook<Item> {
  /** Makes it a column of words, this wide at the least. */
  wordWidth?: number;
  /** Puts it on a line of its own under the other cells, without a heading. */
  isNote?: boolean;
  toneOf?: (item: Item) => Colour;
}

export type ColumnLooks<Item> = Partial<Record<string, ColumnLook<Item>>>;

export interface SizedColumn<Item> extends TableColumn<Item>, ColumnLook<Item> {
  style: TextStyle;
}

const GUTTER = 6;
const OWN_LINE: TextStyle = { flexBasis: '100%' };

/** One style object for each width, so that a cell whose text is unchanged does not render again. */
const widthStyles = new Map<number, TextStyle>();

function styleFor(width: number): TextStyle {
  const style = widthStyles.get(width) ?? { flexBasis: scaled(width), flexGrow: 1 };
  widthStyles.set(width, style);
  return style;
}

/** A long table is of stages, whose numbers are longest at the column's two pure ends. */
export function sizedColumns<Item>(
  columns: readonly TableColumn<Item>[],
  looks: ColumnLooks<Item>,
  items: readonly Item[]
): SizedColumn<Item>[] {
  const sample = items.length > 50 ? [...items.slice(0, 25), ...items.slice(-25)] : items;
  const numberWidth = ({ heading, cell }: TableColumn<Item>) => {
    const longest = sample.map(cell).reduce((a, b) => (b.length > a.length ? b : a), '');
    const widths = [
      textWidth(longest, TYPE_SCALE.number[1]),
      textWidth(heading, TYPE_SCALE.label[1]),
    ];
    return Math.ceil(Math.max(...widths)) + GUTTER;
  };
  return columns.map((column) => {
    const look = looks[column.id];
    if (look?.isNote) return { ...column, ...look, style: OWN_LINE };
    return { ...column, ...look, style: styleFor(look?.wordWidth ?? numberWidth(column)) };
  });
}
