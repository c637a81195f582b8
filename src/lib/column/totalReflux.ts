import { equilibriumOf } from './model';
import { totalRefluxLines } from './operatingLines';
import { gap } from './precision';
import { stepStages } from './stepping';
import type { ColumnOptions, Separation, Staircase } from './types';

/** Nmin is shown also where it is over the stage cap, so a table is stepped as far as this. */
const MAX_COUNTED_STAGES = 10_000;

/** The staircase between the curve and the diagonal, or null when it takes more than `cap` steps. */
export function stepTotalReflux(
  separation: Separation,
  options: ColumnOptions = {},
  cap?: number
): Staircase | null {
  const equilibrium = equilibriumOf(separation, options);
  return stepStages({ equilibrium, lines: totalRefluxLines(separation), options }, cap);
}

/** Fenske's equation, reboiler included: Nmin = ln[xD(1 − xB) / ((1 − xD)xB)] / ln α. */
export function fenskeStages({ alpha, xD, xB }: Pick<Separation, 'alpha' | 'xD' | 'xB'>): number {
  return Math.log1p(gap(xD, xB) / (gap(1, xD) * xB)) / Math.log1p(gap(alpha, 1));
}

/** The fewest equilibrium stages, reboiler included: Fenske's count, or stepped for a table. */
export function minimumStages(separation: Separation, options?: ColumnOptions): number {
  if (!options?.table) return fenskeStages(separation);
  const staircase = stepTotalReflux(separation, { table: options.table }, MAX_COUNTED_STAGES);
  return staircase?.totalStages ?? MAX_COUNTED_STAGES;
}
