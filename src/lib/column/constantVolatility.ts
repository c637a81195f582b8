import type { Equilibrium, LiftedPoint } from './equilibrium';
import { gap } from './precision';
import type { Point } from './types';

/** Equilibrium at a constant relative volatility α > 1. */
export class ConstantVolatility implements Equilibrium {
  constructor(private readonly alpha: number) {}

  /** y = αx / (1 + (α − 1)x) */
  vapour(x: number): number {
    return (this.alpha * x) / (1 + (this.alpha - 1) * x);
  }

  volatility(): number {
    return this.alpha;
  }

  /**
   * On the q-line x = zF + (q − 1)d and y = zF + qd, and on the curve d = (α − 1)x(1 − y). Together
   * they give ad² + bd − c = 0, whose root is taken in the form that adds like signs, so it holds
   * at q = 0 and q = 1, where a vanishes.
   */
  meetQLine(zF: number, q: number): LiftedPoint {
    const k = gap(this.alpha, 1);
    const zHeavy = gap(1, zF);
    const qLess1 = gap(q, 1);
    const a = k * q * qLess1;
    const b = 1 + k * (q * zF - qLess1 * zHeavy);
    const c = k * zF * zHeavy;
    const root = Math.sqrt(b * b + 4 * a * c);
    const lift = b >= 0 ? (2 * c) / (b + root) : (root - b) / (2 * a);
    return { x: zF + qLess1 * lift, y: zF + q * lift, lift };
  }

  /** The curve is concave, so no line from the diagonal is tangent to it. */
  tangentsFrom(): Point[] {
    return [];
  }

  barrierWithin(): null {
    return null;
  }
}
