import { MAX_STAGES } from './bounds';
import type { Equilibrium } from './equilibrium';
import { type Mixture, mixtureOf } from './mixture';
import type { OperatingLine, OperatingLines } from './operatingLines';
import { findRoot } from './roots';
import type { ColumnOptions, Stage, Staircase } from './types';

/** All that a staircase is stepped between. */
export interface Cascade {
  equilibrium: Equilibrium;
  lines: OperatingLines;
  options: ColumnOptions;
}

function vapourOn(line: OperatingLine, x: number): number {
  return line.y + line.slope * (x - line.x);
}

/** The vertical step: the vapour that rises past a falling liquid. */
export function passingVapour(line: OperatingLine, liquid: Mixture): Mixture {
  return {
    light: vapourOn(line, liquid.light),
    heavy: line.yHeavy + line.slope * (liquid.heavy - line.xHeavy),
  };
}

/** Exercises with round numbers land exactly on xInt or xB, so rounding must not decide a tie. */
const TIE = 1 + 1e-12;

/** x ≤ target. */
export function reaches(x: number, target: number): boolean {
  return x <= target * TIE;
}

/** y on the operating line that is in force at x. */
export function operatingVapour(lines: OperatingLines, x: number): number {
  return vapourOn(reaches(x, lines.xInt) ? lines.strip : lines.rect, x);
}

/** The vapour that leaves a tray whose liquid is x: y = y_op + E·(y* − y_op). */
export function trayVapour({ equilibrium, lines, options }: Cascade, x: number): number {
  const entering = operatingVapour(lines, x);
  return entering + (options.murphree ?? 1) * (equilibrium.vapour(x) - entering);
}

/** The inverse of `trayVapour`. A real tray's liquid is richer than the equilibrium one. */
function trayLiquid(cascade: Cascade, y: number, xEquilibrium: number): number {
  return findRoot((x) => trayVapour(cascade, x) - y, xEquilibrium, y);
}

/**
 * The horizontal step: the liquid that leaves stage n, given the vapour that leaves it. A partial
 * condenser and the reboiler reach equilibrium whatever the trays' efficiency, and a step is the
 * reboiler as soon as equilibrium takes it to xB.
 */
export function stageLiquid(cascade: Cascade, n: number, vapour: Mixture): Mixture {
  const { murphree = 1, condenser } = cascade.options;
  let { light, heavy } = cascade.equilibrium.liquid(vapour);
  if (murphree < 1 && !(n === 1 && condenser === 'partial') && !reaches(light, cascade.lines.xB)) {
    light = trayLiquid(cascade, vapour.light, light);
    heavy = 1 - light;
  }
  return { light, heavy };
}

/** Steps down from y₁ = xD until x reaches xB. Null when that takes more than `cap` stages. */
export function stepStages(cascade: Cascade, cap = MAX_STAGES): Staircase | null {
  const { xD, xInt, xB, rect, strip } = cascade.lines;
  const stages: Stage[] = [];
  let { light: yIn, heavy: yHeavy } = mixtureOf(xD);
  let xAbove = xD;
  let feedStage = 0;

  for (let n = 1; n <= cap; n++) {
    const liquid = stageLiquid(cascade, n, { light: yIn, heavy: yHeavy });
    const x = liquid.light;
    const isLast = reaches(x, xB);
    const isFeed = feedStage === 0 && (isLast || reaches(x, xInt));
    if (isFeed) feedStage = n;
    const section = feedStage === 0 ? 'rect' : 'strip';

    if (isLast) {
      const fraction = reaches(xB, x) ? 1 : (xAbove - xB) / (xAbove - x);
      stages.push({ n, section, yIn, x, yNext: null, isFeed, fraction });
      return { stages, totalStages: n - 1 + fraction, feedStage };
    }

    const next = passingVapour(feedStage === 0 ? rect : strip, liquid);
    stages.push({ n, section, yIn, x, yNext: next.light, isFeed, fraction: 1 });
    yIn = next.light;
    yHeavy = next.heavy;
    xAbove = x;
  }
  return null;
}
