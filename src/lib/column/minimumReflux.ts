import type { Split } from './balance';
import type { Equilibrium } from './equilibrium';
import { excess, gap } from './precision';
import type { Pinch, Point, RefluxLimit, Section, Separation } from './types';

/**
 * The textbook pinch, where the q-line meets the curve. Rmin = (xD − y*) / (y* − x*) is taken as
 * (xD − zF) / (y* − x*) − q, which keeps its digits when the curve hugs the diagonal.
 */
function feedPinchOf(
  equilibrium: Equilibrium,
  { zF, xD, q }: Pick<Separation, 'zF' | 'xD' | 'q'>
): Pinch {
  const { x, y, lift } = equilibrium.meetQLine(zF, q);
  return { x, y, R: excess(gap(xD, zF) / lift, q) };
}

/** For each section, the reflux ratio that puts its operating line through a point. */
function refluxThrough(
  { x, y }: Point,
  { xD, xB, q }: Separation,
  { DF, BF }: Split
): Record<Section, number> {
  const boilup = (x - xB) / (y - x);
  return { rect: (xD - y) / (y - x), strip: (boilup * BF + 1 - q) / DF - 1 };
}

const SECTIONS: readonly Section[] = ['rect', 'strip'];

/**
 * The tangent that needs the most reflux, if any needs more than `floor`. The line in force at a
 * point is the lower of the two, so a tangent counts only where the other line is not yet clear.
 */
function tangentPinchOf(
  equilibrium: Equilibrium,
  separation: Separation,
  split: Split,
  floor: number
): RefluxLimit['tangentPinch'] {
  const { xD, xB } = separation;
  let worst: RefluxLimit['tangentPinch'] = null;
  let most = floor;
  for (const section of SECTIONS) {
    for (const point of equilibrium.tangentsFrom(section === 'rect' ? xD : xB)) {
      const through = refluxThrough(point, separation, split);
      const R = through[section];
      const inForce = R === Math.min(through.rect, through.strip);
      if (inForce && point.x > xB && point.x < xD && R > most) {
        worst = { ...point, R, section };
        most = R;
      }
    }
  }
  return worst;
}

/**
 * The least reflux that leaves vapour in the lower section and keeps both operating lines under the
 * curve. It is infinite across an azeotrope, which the input rules refuse before any solve.
 */
export function minimumReflux(
  equilibrium: Equilibrium,
  separation: Separation,
  split: Split
): { Rmin: number; limit: RefluxLimit } {
  const feedPinch = feedPinchOf(equilibrium, separation);
  const vapourLimit = excess(gap(1, separation.q) / split.DF, 1);
  const floor = Math.max(feedPinch.R, vapourLimit, 0);
  const tangentPinch = tangentPinchOf(equilibrium, separation, split, floor);

  let governs: RefluxLimit['governs'] = 'feedPinch';
  if (tangentPinch) governs = 'tangentPinch';
  else if (floor === 0 && feedPinch.R < 0) governs = 'zero';
  else if (excess(vapourLimit, feedPinch.R) > 0) governs = 'vapour';

  const reachable = equilibrium.barrierWithin(separation.xB, separation.xD) === null;
  return {
    Rmin: reachable ? (tangentPinch?.R ?? floor) : Infinity,
    limit: { governs, feedPinch, tangentPinch, vapourLimit },
  };
}

/** Where the lines touch the curve at minimum reflux. Null where no pinch sets Rmin. */
export function governingPinch({ governs, feedPinch, tangentPinch }: RefluxLimit): Point | null {
  return governs === 'feedPinch' ? feedPinch : tangentPinch;
}
