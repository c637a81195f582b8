import type { EquilibriumTable } from '../../column';
import { exactText } from '../../text/format';
import { type Message, message } from '../../text/message';
import type { Reading } from '../number';
import { linesOf } from './cells';
import { type Layout, layoutsOf, Refusal } from './series';
import { variablesOf } from './variables';

const MAX_POINTS = 500;
const MIN_POINTS = 3;
/** Many times what 500 points take, and little enough to refuse at once. */
const MAX_CHARACTERS = 100_000;

export interface TableReading {
  table: EquilibriumTable;
  /** What had to be decided in reading it. */
  notes: Message[];
}

interface PlacedPoint {
  x: number;
  y: number;
  t?: number;
  place: Message;
}

function checkPoint(point: PlacedPoint, before?: PlacedPoint): void {
  const { x, y, place } = point;
  if (Math.min(x, y) < 0 || Math.max(x, y) > 1)
    throw new Refusal('model.table.outOfRange', { place, x, y });
  if ((x === 0 || x === 1) && y !== x) throw new Refusal('model.table.pureEnd', { place, x });
  if (!before) return;
  const both = { place, x, y, other: before.place, otherX: before.x, otherY: before.y };
  if (x === before.x) throw new Refusal('model.table.repeated', both);
  if (y < before.y) throw new Refusal('model.table.notRising', both);
}

function temperatureUnit(label: string): EquilibriumTable['tUnit'] {
  if (/\bC\b|celsius|摄氏/i.test(label)) return '°C';
  if (/\bK\b|kelvin/i.test(label)) return 'K';
  return /\bF\b/.test(label) ? '°F' : undefined;
}

function tableFrom(layout: Layout): TableReading {
  const beyond = layout.places[MAX_POINTS];
  if (beyond) throw new Refusal('model.table.tooMany', { place: beyond, max: MAX_POINTS });
  const { x, y, t, wasPercent, wasSwapped } = variablesOf(layout);
  const points = layout.places
    .map((place, i) => ({ x: x[i]!, y: y[i]!, t: t?.cells[i]?.value, place }))
    .sort((a, b) => a.x - b.x)
    .filter((point, i, all) => point.x !== all[i - 1]?.x || point.y !== all[i - 1]?.y);

  points.forEach((point, i) => checkPoint(point, points[i - 1]));
  if (points.length < MIN_POINTS) throw new Refusal('model.table.tooFew', { min: MIN_POINTS });
  if (points.every((point) => point.y <= point.x)) throw new Refusal('model.table.notVolatile');

  const table: EquilibriumTable = { x: points.map((p) => p.x), y: points.map((p) => p.y) };
  if (t) Object.assign(table, { t: points.map((p) => p.t), tUnit: temperatureUnit(t.label) });
  const notes = [
    ...(wasPercent ? [message('model.table.wasPercent')] : []),
    ...(wasSwapped ? [message('model.table.wasSwapped')] : []),
  ];
  return { table, notes };
}

function attempt<T>(read: () => T): Reading<T> {
  try {
    return { value: read() };
  } catch (error) {
    if (error instanceof Refusal) return { error: error.reason };
    throw error;
  }
}

/** An x–y table as it is typed, or pasted from a spreadsheet or a book. */
export function readTable(text: string): Reading<TableReading> {
  const rowsOf = (part: string) => part.split(/\r\n|[\r\n]/);
  if (text.length > MAX_CHARACTERS) {
    const place = message('model.table.row', { row: rowsOf(text.slice(0, MAX_CHARACTERS)).length });
    return { error: message('model.table.tooLong', { place, max: MAX_POINTS }) };
  }
  const { value: layouts, error } = attempt(() => layoutsOf(linesOf(rowsOf(text))));
  if (error) return { error };

  const readings = layouts.map((layout) => attempt(() => tableFrom(layout)));
  const [only, another] = readings.filter(({ value }) => value);
  return another ? { error: message('model.table.eitherWay') } : (only ?? readings[0]!);
}

/** The table as text that `readTable` reads back unchanged. */
export function tableText({ x, y, t, tUnit }: EquilibriumTable): string {
  const header = ['x', 'y', ...(t ? [tUnit ? `T/${tUnit}` : 'T'] : [])];
  const rows = x.map((_, i) => [x, y, ...(t ? [t] : [])].map((series) => exactText(series[i]!)));
  return [header, ...rows].map((cells) => cells.join('\t')).join('\n');
}
