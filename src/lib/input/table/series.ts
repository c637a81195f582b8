import type { MessageKey } from '@/i18n';

import { type Message, message, type MessageValues } from '../../text/message';
import { labelsOver, namesBoth, type NumberCell, roleOf, type TextLine } from './cells';

/** Why a table cannot be read. It is thrown inside this folder, and never leaves it. */
export class Refusal extends Error {
  readonly reason: Message;

  constructor(key: MessageKey, values?: MessageValues) {
    super(key);
    this.reason = message(key, values);
  }
}

/** One variable's values, whether they were a column or a row. */
export interface Series {
  label: string;
  cells: NumberCell[];
}

export interface Layout {
  series: Series[];
  /** Where each point stood in the text, for messages. */
  places: Message[];
}

const rowPlace = ({ row }: TextLine) => message('model.table.row', { row });

function refuseBroken(lines: readonly TextLine[]): void {
  const line = lines.find(({ broken }) => broken);
  if (line?.broken)
    throw new Refusal('model.table.notNumber', { place: rowPlace(line), cell: line.broken });
}

/** Joins each line of bare numbers to the labelled line that it carries on from. */
function unwrapped(lines: readonly TextLine[]): TextLine[] {
  const whole: TextLine[] = [];
  for (const line of lines) {
    const last = whole.at(-1);
    if (line.hasWords || !last?.numbers.length) whole.push({ ...line });
    else
      Object.assign(last, {
        numbers: [...last.numbers, ...line.numbers],
        broken: last.broken ?? line.broken,
      });
  }
  return whole;
}

/** Rows that start with x, y and T. A book may wrap them, or break the table into blocks. */
function labelledRows(lines: readonly TextLine[]): Layout | null {
  // A title can name a phase and hold a number too.
  const rows = unwrapped(
    lines.filter(({ numbers, pattern }) => numbers.length !== 1 || pattern.length <= 2)
  );
  const rowsOf = (role: string) =>
    rows.filter(({ label, numbers }) => roleOf(label) === role && numbers.length > 0);
  const [x, y] = [rowsOf('x'), rowsOf('y')];
  if (x.length === 0 || y.length === 0) return null;
  const temperatures = rowsOf('t').filter(({ numbers }, i) => i > 0 || numbers.length > 1);
  refuseBroken([...x, ...y, ...temperatures]);

  const count = x.flatMap(({ numbers }) => numbers).length;
  const series = [x, y, temperatures].flatMap(([first, ...rest]) => {
    if (!first) return [];
    const cells = [first, ...rest].flatMap(({ numbers }) => numbers);
    if (cells.length === count) return { label: first.label, cells };
    throw new Refusal('model.table.ragged', {
      place: rowPlace(first),
      found: cells.length,
      usual: count,
    });
  });
  return { series, places: pointPlaces(count) };
}

function pointPlaces(count: number): Message[] {
  return Array.from({ length: count }, (_, i) => message('model.table.point', { n: i + 1 }));
}

function commonest<T>(values: readonly T[]): T | undefined {
  const counts = new Map<T, number>();
  for (const value of values) counts.set(value, (counts.get(value) ?? 0) + 1);
  return [...counts].sort((a, b) => b[1] - a[1])[0]?.[0];
}

/** The lines of numbers, without titles, headers and notes, even ones that have a number in them. */
function dataLines(lines: readonly TextLine[]): TextLine[] {
  const numeric = lines.filter(({ numbers }) => numbers.length > 0);
  const shapeOf = ({ label, numbers }: TextLine) => `${label !== ''} ${numbers.length}`;
  const usual = commonest(numeric.map(shapeOf));
  const header = lines.find(({ numbers, text }) => numbers.length === 0 && namesBoth(text));
  // A line that starts with a word could be a title or a note, unless it is right under the header.
  const isData = (line: TextLine, i: number) =>
    line.numbers.length > 0 &&
    (line.label === '' ||
      !line.hasWords ||
      shapeOf(line) === usual ||
      (i > 0 && lines[i - 1] === header));
  const first = lines.findIndex(isData);
  const isAsLong = ({ numbers }: TextLine) => numbers.length === lines[first]?.numbers.length;
  const body = lines.slice(
    first,
    lines.findLastIndex((line, i) => isData(line, i) || isAsLong(line)) + 1
  );
  return body.filter(({ numbers, broken }) => numbers.length > 0 || broken);
}

/** A book sets a long table as blocks side by side, under the same header repeated. */
function stacked({ series, places }: Layout): Layout {
  const width = series.findIndex(
    ({ label }, i) => i > 0 && label !== '' && label === series[0]?.label
  );
  const repeats = series.every(({ label }, i) => label === series[i % width]?.label);
  if (width < 2 || series.length % width !== 0 || !repeats) return { series, places };
  const blocksOf = (column: number) => series.filter((_, i) => i % width === column);
  return {
    series: series
      .slice(0, width)
      .map(({ label }, i) => ({ label, cells: blocksOf(i).flatMap(({ cells }) => cells) })),
    places: blocksOf(0).flatMap(() => places),
  };
}

/** A table of rows has one for each of x, y and T at the most. */
const MOST_ROWS = 3;

/** The ways that the lines can be read, the likelier first. */
export function layoutsOf(lines: readonly TextLine[]): Layout[] {
  const labelled = labelledRows(lines);
  if (labelled) return [labelled];

  const data = dataLines(lines);
  const usual = commonest(data.map(({ numbers }) => numbers.length));
  if (!usual) throw new Refusal('model.table.noNumbers');
  refuseBroken(data);
  const odd = data.find(({ numbers }) => numbers.length !== usual);
  if (odd)
    throw new Refusal('model.table.ragged', {
      place: rowPlace(odd),
      found: odd.numbers.length,
      usual,
    });

  const above = lines.filter(({ row }) => row < data[0]!.row);
  const headers = above.map(({ text }) => labelsOver(text, data[0]!)).filter((cells) => !!cells);
  const columns = Array.from({ length: usual }, (_, i) => ({
    label: headers.map((cells) => cells[i]).join(' '),
    cells: data.map(({ numbers }) => numbers[i]!),
  }));
  const byColumn = stacked({ series: columns, places: data.map(rowPlace) });
  if (headers.length > 0 || data.length > MOST_ROWS || usual < MOST_ROWS) return [byColumn];

  const rows = data.map(({ label, numbers }) => ({ label, cells: numbers }));
  const byRow = { series: rows, places: pointPlaces(usual) };
  return usual > data.length ? [byRow] : [byColumn, byRow];
}
