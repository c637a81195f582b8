import { feedStateOf } from './model';
import { gap, unsigned0 } from './precision';
import type { Balance, LineSet, Point, Spec } from './types';

/**
 * Where the q-line meets the rectifying line, for q > −R. Both lines are balances, so the heavy
 * component's fractions in place of zF and xD give 1 − x and 1 − y.
 */
export function intersection(zF: number, xD: number, q: number, R: number): Point {
  const sum = gap(R, -q);
  const lift = gap(xD, zF) / sum;
  return { x: zF + gap(q, 1) * lift, y: zF + q * lift };
}

export function columnLines({ zF, xD, xB, q, R }: Spec, { BF, LsF, VsF }: Balance): LineSet {
  const qLineIsVertical = feedStateOf(q) === 'saturatedLiquid';
  const qLess1 = gap(q, 1);
  const meeting = q > -R ? intersection(zF, xD, q, R) : null;
  const hasStripping = meeting !== null && VsF !== 0;
  return {
    rectSlope: R / (R + 1),
    rectIntercept: xD / (R + 1),
    qSlope: qLineIsVertical ? null : unsigned0(q / qLess1),
    qIntercept: qLineIsVertical ? null : -zF / qLess1,
    xInt: meeting && meeting.x,
    yInt: meeting && meeting.y,
    // The line through (xB, xB) and the intersection, in the form that does not subtract them.
    stripSlope: hasStripping ? unsigned0(LsF / VsF) : null,
    stripIntercept: hasStripping ? (-BF * xB) / VsF : null,
  };
}
