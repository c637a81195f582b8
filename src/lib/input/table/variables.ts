import { withoutDust } from '../../column';
import { roleOf } from './cells';
import { type Layout, Refusal, type Series } from './series';

const valuesOf = ({ cells }: Series) => cells.map(({ value }) => value);

/** 1, 2, 3… down the side of a table. */
function isNumbering({ cells }: Series): boolean {
  return [0, 1].some((start) => cells.every(({ value }, i) => value === start + i));
}

/** Whether two series mostly rise and fall together. */
function goTogether(a: Series, b: Series): boolean {
  const [first, second] = [valuesOf(a), valuesOf(b)];
  const moves = first
    .slice(1)
    .map((value, i) => (value - first[i]!) * (second[i + 1]! - second[i]!));
  return moves.reduce((sum, move) => sum + move, 0) > 0;
}

function hasPercentMark({ label, cells }: Series): boolean {
  return /%|per ?cent|百分/i.test(label) || cells.some(({ hasPercentSign }) => hasPercentSign);
}

/** One stray value over 1 is a slip. Most of them over 1 is per cent. */
function looksPercent({ cells }: Series): boolean {
  const nonZero = cells.filter(({ value }) => value > 0);
  return nonZero.filter(({ value }) => value > 1).length * 2 > nonZero.length;
}

export interface Variables {
  x: number[];
  y: number[];
  t?: Series;
  wasPercent: boolean;
  /** Nothing named the two, and the richer one, which is y, came first. */
  wasSwapped: boolean;
}

function fractionsOf(pair: [Series, Series], { places }: Layout) {
  const isPercent = pair.map((series) => hasPercentMark(series) || looksPercent(series));
  if (isPercent[0] !== isPercent[1] && !pair.some(hasPercentMark)) {
    throw new Refusal('model.table.mixedScales', { place: places[0]! });
  }
  const [first = [], second = []] = pair.map((series, i) =>
    valuesOf(series).map((value) => (isPercent[i] ? withoutDust(value / 100) : value))
  );
  return { first, second, wasPercent: isPercent.includes(true) };
}

/** The part of the gap between two series over which the first is the higher. */
function shareAbove(first: number[], second: number[]): number {
  const lead = (one: number[], other: number[]) =>
    one.reduce((sum, value, i) => sum + Math.max(0, value - other[i]!), 0);
  return lead(first, second) / (lead(first, second) + lead(second, first));
}

/** From this share on, an unnamed first series is the vapour. */
const CLEARLY_RICHER = 0.9;

const BY_MASS = /\bwt|weight|mass|质量|重量/i;

function unclear({ places, series }: Layout): Refusal {
  return new Refusal('model.table.unclear', { place: places[0]!, found: series.length });
}

/** The mole fractions that the labels name. Where both components are listed, the light one's. */
function namedFractions(layout: Layout) {
  const [xs = [], ys = []] = ['x', 'y'].map((role) =>
    layout.series.filter(({ label }) => roleOf(label) === role && !BY_MASS.test(label))
  );
  const pairs = xs.flatMap((x, i) => (ys[i] ? fractionsOf([x, ys[i]], layout) : []));
  if (pairs.length === 0 && layout.series.some(({ label }) => BY_MASS.test(label))) {
    throw new Refusal('model.table.byMass');
  }
  if (pairs.length === 0 || xs.length + ys.length === 2) return pairs[0];
  const [light, another] = pairs.filter(({ first, second }) => shareAbove(first, second) < 0.5);
  if (!light || another || xs.length !== ys.length) throw unclear(layout);
  return light;
}

/** Finds x, y and the temperature: by their labels, or else by how their values run. */
export function variablesOf(layout: Layout): Variables {
  let t = layout.series.find(({ label }) => roleOf(label) === 't');
  const named = namedFractions(layout);
  if (named)
    return { x: named.first, y: named.second, t, wasPercent: named.wasPercent, wasSwapped: false };

  const unnamed = layout.series.filter((series) => series !== t && !isNumbering(series));
  // The temperature falls as both fractions rise.
  if (!t && unnamed.length === 3) {
    t = unnamed.find((series) =>
      unnamed.every((other) => other === series || !goTogether(series, other))
    );
  }
  const [a, b, extra] = unnamed.filter((series) => series !== t);
  if (!a || !b || extra) throw unclear(layout);

  const { first, second, wasPercent } = fractionsOf([a, b], layout);
  const wasSwapped = shareAbove(first, second) >= CLEARLY_RICHER;
  const [x, y] = wasSwapped ? [second, first] : [first, second];
  return { x, y, t, wasPercent, wasSwapped };
}
