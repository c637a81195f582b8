import type { Calculation } from '../calculation';
import { equilibriumOf, findRoots, type Point, type RefluxLimit } from '../column';
import { contains, UNIT_SQUARE } from '../plot/viewport';
import { pointText } from '../text/format';
import { type Message, message } from '../text/message';

/** Where the lines touch the curve at minimum reflux. Null where no pinch sets Rmin. */
export function governingPinch({ governs, feedPinch, tangentPinch }: RefluxLimit): Point | null {
  return governs === 'feedPinch' ? feedPinch : tangentPinch;
}

/** Where the operating lines run into the equilibrium curve, which no staircase can pass. */
export function curveCrossings({ spec, options, result }: Calculation): Point[] {
  const { status, obstacle, limit, lines } = result;
  if (status === 'feasible' || obstacle === 'hardSeparation') return [];
  if (status === 'pinch') return [governingPinch(limit) ?? []].flat();

  const equilibrium = equilibriumOf(spec, options);
  const { rectSlope, rectIntercept, stripSlope, stripIntercept, xInt } = lines;
  const hasStripping = obstacle !== 'noVapour' && stripSlope !== null && stripIntercept !== null;
  const lineAt = (x: number) =>
    Math.min(rectSlope * x + rectIntercept, hasStripping ? stripSlope * x + stripIntercept : 1);
  // The lines lie over the curve at a pinch, so a crossing lies on each side of one.
  const pinches = [limit.feedPinch.x, limit.tangentPinch?.x ?? spec.xD, xInt ?? spec.xD];
  const breaks = [0, ...pinches.filter((x) => x > 0 && x < spec.xD), spec.xD].sort((a, b) => a - b);
  const roots = findRoots((x) => lineAt(x) - equilibrium.vapour(x), breaks);
  return roots.map((x) => ({ x, y: lineAt(x) }));
}

/** Says what the chart cannot show: that the q-line and the rectifying line do not meet on it. */
export function offChartMessage({ result }: Calculation): Message | null {
  const { xInt: x, yInt: y } = result.lines;
  if (x === null || y === null) return message('working.line.noMeeting');
  if (contains(UNIT_SQUARE, { x, y })) return null;
  return message('chart.offChart', { point: pointText({ x, y }) });
}
