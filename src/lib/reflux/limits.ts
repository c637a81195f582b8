import type { Calculation } from '../calculation';
import {
  type Column,
  governingPinch,
  lowestWorkableReflux,
  solveAtReflux,
  type Staircase,
  stepTotalReflux,
} from '../column';
import { decimal } from '../text/format';
import { type Message, message } from '../text/message';

export function calculationAt(column: Column, R: number): Calculation {
  const { separation, options } = column;
  return { spec: { ...separation, R }, options, problem: null, result: solveAtReflux(column, R) };
}

/** A column with the two ends of its trade between reflux and stages. */
export interface BoundedColumn extends Column {
  /** At the lowest reflux that is clear of the pinch band. */
  nearMinimum: Calculation;
  /** Null when even this is over the stage cap. */
  totalReflux: Staircase | null;
}

export function withLimits(column: Column): BoundedColumn {
  return {
    ...column,
    nearMinimum: calculationAt(column, lowestWorkableReflux(column)),
    totalReflux: stepTotalReflux(column.separation, column.options),
  };
}

/** What the count does as R falls to Rmin, and why. */
export function lowEndMessage({ limit, nearMinimum }: BoundedColumn): Message {
  if (governingPinch(limit)) return message('reflux.lowEnd.pinch');
  const { totalStages } = nearMinimum.result;
  const stages = totalStages === null ? message('reflux.overCap') : decimal(totalStages);
  return message(`reflux.lowEnd.${limit.governs === 'zero' ? 'zero' : 'vapour'}`, { stages });
}

export function highEndMessage({ totalReflux, Nmin }: BoundedColumn): Message {
  return totalReflux
    ? message('reflux.highEnd', { stages: decimal(totalReflux.totalStages) })
    : message('reflux.highEndOverCap', { Nmin: decimal(Nmin) });
}
