import { intersection } from './lines';
import { gap } from './precision';
import type { Balance, Separation, Spec } from './types';

/** A straight line, held by one known point for each component so that both keep their digits. */
export interface OperatingLine {
  slope: number;
  x: number;
  y: number;
  xHeavy: number;
  yHeavy: number;
}

/** The two lines that a staircase descends, from xD to xB. */
export interface OperatingLines {
  xD: number;
  xInt: number;
  xB: number;
  rect: OperatingLine;
  strip: OperatingLine;
}

/** For a column with vapour in its lower section (V′ > 0). */
export function operatingLines({ zF, xD, xB, q, R }: Spec, { LsF, VsF }: Balance): OperatingLines {
  const topHeavy = gap(1, xD);
  const light = intersection(zF, xD, q, R);
  const heavy = intersection(gap(1, zF), topHeavy, q, R);
  return {
    xD,
    xInt: light.x,
    xB,
    rect: { slope: R / (R + 1), x: light.x, y: light.y, xHeavy: topHeavy, yHeavy: topHeavy },
    strip: { slope: LsF / VsF, x: xB, y: xB, xHeavy: heavy.x, yHeavy: heavy.y },
  };
}

const DIAGONAL: OperatingLine = { slope: 1, x: 0, y: 0, xHeavy: 0, yHeavy: 0 };

/** At total reflux both lines lie on the diagonal. */
export function totalRefluxLines({ zF, xD, xB }: Separation): OperatingLines {
  return { xD, xInt: zF, xB, rect: DIAGONAL, strip: DIAGONAL };
}

/** The line y = slope·x + intercept. */
export function lineOf(slope: number, intercept: number): OperatingLine {
  return { slope, x: 0, y: intercept, xHeavy: 1, yHeavy: 1 - intercept };
}
