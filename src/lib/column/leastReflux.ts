import { MAX_REFLUX, MAX_STAGES, PINCH_BAND } from './bounds';
import { DUST, excess } from './precision';
import { type Column, prepareColumn, solveAtReflux } from './solve';
import type { ColumnOptions, Separation } from './types';

/** The least R that six decimals can state. */
const MIN_REFLUX = 1e-6;

export type LeastReflux =
  | { outcome: 'found'; R: number }
  /** Even the highest R needs more: `fewest`, which is null where that R is not feasible. */
  | { outcome: 'needsMore'; fewest: number | null }
  /** Any workable R needs fewer: `most` at the outside. */
  | { outcome: 'needsFewer'; most: number };

/** The lowest allowed R that is clear of the pinch band. */
export function lowestWorkableReflux({ Rmin }: Pick<Column, 'Rmin'>): number {
  return Math.max(Rmin * (1 + PINCH_BAND + 2 * DUST), MIN_REFLUX);
}

/**
 * The least R that needs at most `stages`. The count never rises with R, so bisection finds it,
 * also where Murphree trays make the count jump.
 */
export function leastReflux(column: Column, stages: number): LeastReflux {
  const countAt = (R: number) => solveAtReflux(column, R).totalStages;
  const isEnough = (R: number) => (countAt(R) ?? Infinity) <= stages;
  let low = lowestWorkableReflux(column);
  let high = MAX_REFLUX;

  if (!isEnough(high)) return { outcome: 'needsMore', fewest: countAt(high) };
  const most = countAt(low) ?? MAX_STAGES;
  if (excess(stages, most) > 0) return { outcome: 'needsFewer', most };

  for (let R = (low + high) / 2; R > low && R < high; R = (low + high) / 2) {
    if (isEnough(R)) high = R;
    else low = R;
  }
  return { outcome: 'found', R: high };
}

/** `leastReflux` without the reason: null when no allowed R gives that many stages. */
export function refluxForStages(
  separation: Separation,
  stages: number,
  options?: ColumnOptions
): number | null {
  const answer = leastReflux(prepareColumn(separation, options), stages);
  return answer.outcome === 'found' ? answer.R : null;
}
