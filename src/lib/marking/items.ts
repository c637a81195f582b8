import type { Calculation } from '../calculation';
import { MAX_STAGES } from '../column';
import { formatQuantity, isQuantity, symbolOf } from '../quantities';
import { composition } from '../text/format';
import { type Message, message } from '../text/message';
import { notation } from '../text/notation';

const COMPOSITIONS = ['zF', 'xD', 'xB'] as const;
const SETUP = ['q', 'Rmin', 'R'] as const;
const LINES = [
  'qSlope',
  'qIntercept',
  'rectSlope',
  'rectIntercept',
  'xInt',
  'yInt',
  'stripSlope',
  'stripIntercept',
] as const;
const CLOSING = ['feedStage', 'totalStages'] as const;

/** A result that a student can have checked: a quantity, or the x or y of a stage, as in "x_3". */
export type Item =
  | (typeof COMPOSITIONS | typeof SETUP | typeof LINES | typeof CLOSING)[number]
  | `${'x' | 'y'}_${number}`;

export type Answers = Partial<Record<Item, number>>;

export const stageItem = (axis: 'x' | 'y', n: number): Item => `${axis}_${n}`;

/** The stage that an item belongs to, or 0. */
export function stageOf(item: string): number {
  return Number(item.split('_')[1] ?? 0);
}

const axisOf = (item: Item) => (item.startsWith('x') ? 'x' : 'y');

export function itemSymbol(item: Item): string {
  return isQuantity(item) ? symbolOf(item) : notation(item);
}

export function itemLabel(item: Item): Message {
  return message(`check.label.${isQuantity(item) ? item : axisOf(item)}`);
}

export function itemName(item: Item): Message {
  return isQuantity(item)
    ? message(`quantity.${item}`)
    : message(`check.leaving.${axisOf(item)}`, { n: stageOf(item) });
}

export function formatItem(item: Item, value: number): string {
  return isQuantity(item) ? formatQuantity(item, value) : composition(value);
}

/**
 * What can be checked for a calculation. A composition is asked for only where the problem derives
 * it, and the stages run one past those in `typed`, so that their number gives nothing away.
 */
export function sectionsToCheck({ problem, result }: Calculation, typed: readonly string[]) {
  const derived = COMPOSITIONS.filter((quantity) =>
    problem?.givens.every(({ kind }) => kind !== quantity)
  );
  const rows = Math.min(Math.max(2, ...typed.map(stageOf)) + 1, MAX_STAGES);
  const stages = Array.from({ length: rows }, (_, i) => [
    stageItem('y', i + 1),
    stageItem('x', i + 1),
  ]);
  const sections: { name: 'setup' | 'lines' | 'stages' | 'closing'; items: readonly Item[] }[] = [
    { name: 'setup', items: [...derived, ...SETUP] },
    { name: 'lines', items: LINES.filter((item) => result.lines[item] !== null) },
    { name: 'stages', items: stages.flat() },
    { name: 'closing', items: CLOSING },
  ];
  return result.stages.length > 0 ? sections : sections.slice(0, 2);
}

/** The engine's value for each item that the column has. */
export function truthsOf({ spec, result }: Calculation): Map<Item, number> {
  const named = { ...spec, ...result.lines, ...result };
  const truths = new Map<Item, number>();
  for (const item of [...COMPOSITIONS, ...SETUP, ...LINES, ...CLOSING]) {
    if (named[item] !== null) truths.set(item, named[item]);
  }
  for (const { n, x, yIn } of result.stages)
    truths.set(stageItem('y', n), yIn).set(stageItem('x', n), x);
  return truths;
}
