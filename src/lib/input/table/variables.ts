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

/** How much of the gap between the two must lie on one side for that side to be the vapour. */
const CLEARLY_RICHER = 0.9;

/** Finds x, y and the temperature: by their labels, or else by how their values run. */
export function variablesOf(layout: Layout): Variables {
  const named = (role: string) => layout.series.find(({ label }) => roleOf(label) === role);
  const unclear = new Refusal('model.table.unclear', {
    place: layout.places[0]!,
    found: layout.series.length,
  });
  let t = named('t');
  const [x, y] = [named('x'), named('y')];
  if (x && y) {
    const { first, second, wasPercent } = fractionsOf([x, y], layout);
    return { x: first, y: second, t, wasPercent, wasSwapped: false };
  }

  const unnamed = layout.series.filter((series) => series !== t && !isNumbering(series));
  // The temperature falls as both fractions rise.
  if (!t && unnamed.length === 3) {
    t = unnamed.find((series) =>
      unnamed.every((other) => other === series || !goTogether(series, other))
    );
  }
  const [a, b, extra] = unnamed.filter((series) => series !== t);
  if (!a || !b || extra) throw unclear;

  const { first, second, wasPercent } = fractionsOf([a, b], layout);
  const leadOf = (one: number[], other: number[]) =>
    one.reduce((sum, value, i) => sum + Math.max(0, value - other[i]!), 0);
  const firstShare = leadOf(first, second) / (leadOf(first, second) + leadOf(second, first));
  if (firstShare >= CLEARLY_RICHER) return { x: second, y: first, t, wasPercent, wasSwapped: true };
  return { x: first, y: second, t, wasPercent, wasSwapped: false };
}
