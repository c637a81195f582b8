import { toUnits, UNITS_PER_ONE } from './precision';
import { type Column, prepareColumn, solveAtReflux } from './solve';
import type { Candidate, ColumnOptions, RefluxRange, RefluxSweep, Separation } from './types';

/** One division of whole numbers, so a candidate is 1.3 and never 1.3000000000000003. */
function candidateReflux({ rLow, rHigh, count }: RefluxRange, index: number): number {
  const last = count - 1;
  if (index === 0) return rLow;
  if (index === last) return rHigh;
  return (toUnits(rLow) * (last - index) + toUnits(rHigh) * index) / (last * UNITS_PER_ONE);
}

/** Solves the column at `count` evenly spaced reflux ratios, both ends included. */
export function candidatesOf(column: Column, range: RefluxRange): Candidate[] {
  const candidates: Candidate[] = [];
  for (let index = 0; index < range.count; index++) {
    const R = candidateReflux(range, index);
    const { ratio, status, totalStages, feedStage } = solveAtReflux(column, R);
    candidates.push({ R, ratio, status, totalStages, feedStage });
  }
  return candidates;
}

export function sweepReflux(
  separation: Separation,
  range: RefluxRange,
  options?: ColumnOptions
): RefluxSweep {
  return { ...range, candidates: candidatesOf(prepareColumn(separation, options), range) };
}
