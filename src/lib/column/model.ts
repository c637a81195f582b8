import { ConstantVolatility } from './constantVolatility';
import type { Equilibrium } from './equilibrium';
import { measuredCurve } from './measuredCurve';
import type { ColumnOptions, Stage } from './types';

export function equilibriumOf({ alpha }: { alpha: number }, options?: ColumnOptions): Equilibrium {
  return options?.table ? measuredCurve(options.table) : new ConstantVolatility(alpha);
}

export type StageRole = 'condenser' | 'tray' | 'reboiler';

/** The piece of equipment that a step stands for. */
export function stageRole({ n, yNext }: Stage, { condenser }: ColumnOptions): StageRole {
  if (yNext === null) return 'reboiler';
  return n === 1 && condenser === 'partial' ? 'condenser' : 'tray';
}

export type FeedState =
  'subcooled' | 'saturatedLiquid' | 'twoPhase' | 'saturatedVapour' | 'superheated';

/** A q this close to 1 or 0 is saturated. */
const SATURATED = 1e-9;

export function feedStateOf(q: number): FeedState {
  if (Math.abs(q - 1) < SATURATED) return 'saturatedLiquid';
  if (Math.abs(q) < SATURATED) return 'saturatedVapour';
  if (q > 1) return 'subcooled';
  return q > 0 ? 'twoPhase' : 'superheated';
}
