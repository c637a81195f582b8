import type { Calculation } from '../calculation';
import { isQuantity, type Quantity, symbolOf } from '../quantities';
import { type Message, message } from '../text/message';
import { notation } from '../text/notation';

/** A result that a student can have checked: a quantity, or the x or y of a stage, as in "x_3". */
export type Item = Quantity | `${'x' | 'y'}_${number}`;

export type Answers = Partial<Record<Item, number>>;

export const stageItem = (axis: 'x' | 'y', n: number): Item => `${axis}_${n}`;

/** The stage that an item belongs to, or 0. */
export function stageOf(item: string): number {
  return Number(item.split('_')[1] ?? 0);
}

export function itemSymbol(item: Item): string {
  return isQuantity(item) ? symbolOf(item) : notation(item);
}

export function itemName(item: Item): Message {
  if (isQuantity(item)) return message(`quantity.${item}`);
  return message(item.startsWith('x') ? 'check.liquid' : 'check.vapour', { n: stageOf(item) });
}

/** What comes before the stages. A composition is asked for only where the problem derives it. */
export function leadingItems({ problem, result }: Calculation) {
  const derived = (['zF', 'xD', 'xB'] as const).filter((quantity) =>
    problem?.givens.every(({ kind }) => kind !== quantity)
  );
  const lines = [
    'qSlope',
    'qIntercept',
    'rectSlope',
    'rectIntercept',
    'xInt',
    'yInt',
    'stripSlope',
    'stripIntercept',
  ] as const;
  return {
    setup: [...derived, 'q', 'Rmin', 'R'] as const,
    lines: lines.filter((item) => result.lines[item] !== null),
  };
}

export const CLOSING_ITEMS = ['feedStage', 'totalStages'] as const;
