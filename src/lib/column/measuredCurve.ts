import type { Equilibrium, LiftedPoint } from './equilibrium';
import { MonotoneCubic } from './monotoneCubic';
import { findRoots } from './roots';
import type { EquilibriumTable, Point } from './types';

function paired(xs: readonly number[], ys: readonly number[]): Point[] {
  return xs.map((x, i) => ({ x, y: ys[i]! }));
}

export function tablePoints({ x, y }: EquilibriumTable): Point[] {
  return paired(x, y);
}

/** Equilibrium along a monotone cubic through measured points and the two pure components. */
class MeasuredCurve implements Equilibrium {
  /** Each x strictly between 0 and 1 at which the curve meets the diagonal, rising. */
  readonly azeotropes: readonly number[];
  private readonly cubic: MonotoneCubic;
  private readonly bends: number[];

  constructor(table: EquilibriumTable) {
    const mixtures = tablePoints(table).filter(({ x }) => x > 0 && x < 1);
    this.cubic = new MonotoneCubic([{ x: 0, y: 0 }, ...mixtures, { x: 1, y: 1 }]);
    this.bends = this.cubic.bends();
    this.azeotropes = this.crossings(1, -1, 0)
      .map(({ x }) => x)
      .filter((x) => x > 0 && x < 1);
  }

  vapour(x: number): number {
    return this.cubic.at(x);
  }

  volatility(y: number): number {
    const x = this.cubic.inverseAt(y);
    return (y * (1 - x)) / (x * (1 - y));
  }

  meetQLine(zF: number, q: number): LiftedPoint {
    const [first] = this.crossings(q, 1 - q, zF)
      .map(({ x, y }) => ({ x, y, lift: y - x }))
      .filter(({ lift }) => lift > 0)
      .sort((a, b) => a.lift - b.lift);
    return first ?? { x: zF, y: zF, lift: 0 };
  }

  tangentsFrom(pivot: number): Point[] {
    const miss = (x: number) => this.vapour(x) - pivot - this.cubic.slopeAt(x) * (x - pivot);
    return this.pointsWhereZero(miss, [pivot]);
  }

  barrierWithin(low: number, high: number): number | null {
    if (this.vapour(low) <= low) return low;
    return this.azeotropes.find((x) => x >= low && x <= high) ?? null;
  }

  /** The measured points on either side of x. */
  neighbours(x: number): [Point, Point] {
    return this.cubic.neighbours(x);
  }

  /** Where the curve meets the line ax + by = c. */
  private crossings(a: number, b: number, c: number): Point[] {
    const turns = findRoots((x) => a + b * this.cubic.slopeAt(x), this.bends);
    return this.pointsWhereZero((x) => a * x + b * this.vapour(x) - c, turns);
  }

  /** `f` must be monotone between the curve's bends and `turns`. */
  private pointsWhereZero(f: (x: number) => number, turns: number[]): Point[] {
    const breaks = [...this.bends, ...turns].sort((a, b) => a - b);
    return findRoots(f, breaks).map((x) => ({ x, y: this.vapour(x) }));
  }
}

const curves = new WeakMap<EquilibriumTable, MeasuredCurve>();

/** A table's curve is built once, so a table must not be changed in place. */
export function measuredCurve(table: EquilibriumTable): MeasuredCurve {
  const curve = curves.get(table) ?? new MeasuredCurve(table);
  curves.set(table, curve);
  return curve;
}

/** The boiling temperature of a liquid. It is null beyond the points that have one. */
export function boilingCurve(table: EquilibriumTable): (x: number) => number | null {
  if (!table.t || table.x.length < 2) return () => null;
  const cubic = new MonotoneCubic(paired(table.x, table.t));
  const lowest = Math.min(...table.x);
  const highest = Math.max(...table.x);
  return (x) => (x >= lowest && x <= highest ? cubic.at(x) : null);
}
