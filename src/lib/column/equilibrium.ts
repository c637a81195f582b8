import type { Point } from './types';

/** A point of the curve with its height over the diagonal, y − x, found without subtracting. */
export interface LiftedPoint extends Point {
  lift: number;
}

/** All that the engine asks of a vapour–liquid equilibrium. */
export interface Equilibrium {
  /** y in equilibrium with x. */
  vapour(x: number): number;
  /** The relative volatility where the vapour is y, which gives the liquid in equilibrium with it. */
  volatility(y: number): number;
  /** Where the q-line, leaving the diagonal at zF, first meets the curve. */
  meetQLine(zF: number, q: number): LiftedPoint;
  /** The points at which a straight line from (pivot, pivot) is tangent to the curve. */
  tangentsFrom(pivot: number): Point[];
  /** The lowest x from `low` to `high` at which the vapour is no richer than the liquid. */
  barrierWithin(low: number, high: number): number | null;
}

/** x = y / (α − (α − 1)y), as y / (y + α(1 − y)) so that nothing cancels. */
export function liquidAt(equilibrium: Equilibrium, y: number): number {
  return y / (y + equilibrium.volatility(y) * (1 - y));
}
