import { MAX_REFLUX } from '../column';
import type { RangeText, RangeUnit } from '../input/range';
import { ticksBetween } from '../plot/ticks';

/** The multiples of Rmin that textbooks recommend. */
export const USUAL_MULTIPLES = { low: 1.1, high: 2 };

/** Below this Rmin, its multiples all give much the same column. */
const NEGLIGIBLE_MINIMUM = 1e-3;

/** Round values from where stages run away to where they level off. Null if R cannot go so high. */
export function suggestedRange(unit: RangeUnit, Rmin: number): RangeText | null {
  let [low, high] = [1.05 * Rmin, Math.min(2.75 * Rmin, MAX_REFLUX)];
  if (unit === 'multiple') {
    [low, high] = [USUAL_MULTIPLES.low, Math.min(USUAL_MULTIPLES.high, MAX_REFLUX / Rmin)];
  } else if (Rmin < NEGLIGIBLE_MINIMUM) {
    [low, high] = [0.2, 2];
  }
  const [first, ...rest] = low < high ? ticksBetween(low, high, 12) : [];
  const last = rest.at(-1);
  if (!first || !last) return null;
  return { rLow: first.text, rHigh: last.text, count: String(rest.length + 1) };
}
