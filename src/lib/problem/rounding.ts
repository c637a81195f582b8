import type { Quantity, Values } from '../quantities';
import type { Derivation } from './derivation';

/** Half a unit of the last digit. Whole numbers are exact, and 0.5 stands for 0.50. */
export function roundingOf(decimals: number): number {
  return decimals === 0 ? 0 : 0.5 * 10 ** -Math.max(2, decimals);
}

/** Values this close, relatively, differ only by the arithmetic that led to them. */
const SAME = 1e-7;

export function areSame(a: number, b: number): boolean {
  return Number.isFinite(b) && Math.abs(a - b) <= SAME * Math.max(Math.abs(a), Math.abs(b), 1e-3);
}

export interface Mismatch {
  /** The quantities that `sizeAt` reads. */
  reads: Quantity[];
  sizeAt: (values: Values) => number;
  /** How much of it the compared value's own rounding covers. */
  slack: number;
}

/**
 * Whether the givens, each moved within its rounding, can close a mismatch. Each is tried in both
 * directions, and then all are moved together the way that helped.
 */
export function isWithinRounding(
  derivation: Derivation,
  roundings: Values,
  mismatch: Mismatch
): boolean {
  const { reads, sizeAt, slack } = mismatch;
  const chain = derivation.chainTo(reads);
  const size = sizeAt(derivation.values);
  const leftAfter = (changed: Values) =>
    Math.sign(size) * sizeAt(derivation.replay(changed, chain));

  const best: Values = {};
  let least = Math.abs(size);
  for (const given of derivation.givensBehind(reads)) {
    const { [given]: rounding = 0 } = roundings;
    for (const move of rounding > 0 ? [-rounding, rounding] : []) {
      const moved = derivation.values[given]! + move;
      const left = leftAfter({ [given]: moved });
      if (left < Math.abs(size)) best[given] = moved;
      if (left < least) least = left;
    }
  }
  const enough = slack + SAME * Math.abs(size);
  return Number.isFinite(size) && (least <= enough || leftAfter(best) <= enough);
}
