import { PINCH_BAND, withoutDust } from '../column';

const DECIMALS = 4;
export const TYPED_DECIMALS = 6;
/** Anything smaller is rounding dust, not an answer to show. */
const SMALLEST_SHOWN = 1e-13;

/** With a true minus sign, and never "−0". */
export function fixed(value: number, decimals = DECIMALS): string {
  const text = Math.abs(value).toFixed(decimals);
  return value < 0 && Number(text) !== 0 ? `−${text}` : text;
}

export function trimmed(text: string): string {
  return text.includes('.') ? text.replace(/\.?0+$/, '') : text;
}

/** Four decimals, or three digits of the distance from `landmark` where four would hide it. */
function apartFrom(landmark: number, value: number): string {
  const distance = Math.abs(value - landmark);
  const text = fixed(value);
  if (distance > 1e-4 || distance < SMALLEST_SHOWN || text !== fixed(landmark)) return text;
  return trimmed(fixed(value, 2 - Math.floor(Math.log10(distance))));
}

/** Four decimals, and more only where it would read 0.0000. */
export function decimal(value: number): string {
  return apartFrom(0, value);
}

/** Four decimals, and more only where it would read 0.0000 or 1.0000. */
export function composition(value: number): string {
  return apartFrom(value > 0.5 ? 1 : 0, value);
}

/** R/Rmin, which reads 1.0000 only inside the pinch band. */
export function refluxRatio(ratio: number): string {
  return Math.abs(ratio - 1) <= PINCH_BAND * (1 + 1e-7) ? fixed(1) : apartFrom(1, ratio);
}

/** A lower bound, rounded up so that it still holds when it is typed in. */
export function roundedUp(value: number, decimals = DECIMALS): string {
  return fixed(Math.ceil(withoutDust(value * 10 ** decimals)) / 10 ** decimals, decimals);
}

/** The value as someone typed it, or null if it has more decimals than a field takes. */
export function asTyped(value: number): string | null {
  const isShort = Number(value.toFixed(TYPED_DECIMALS)) === value;
  return isShort ? trimmed(fixed(value, TYPED_DECIMALS)) : null;
}

/** Text for a field that reads back as the same double. Fields take no exponents. */
export function exactText(value: number): string {
  const [digits = '', exponent] = String(Math.abs(value)).split('e-');
  if (!exponent) return String(value);
  return `${value < 0 ? '-' : ''}0.${'0'.repeat(Number(exponent) - 1)}${digits.replace('.', '')}`;
}

export function lineEquation(slope: number, intercept: number): string {
  if (slope === 0) return `y = ${decimal(intercept)}`;
  return `y = ${decimal(slope)}x ${intercept < 0 ? '−' : '+'} ${decimal(Math.abs(intercept))}`;
}

export function pointText({ x, y }: { x: number; y: number }): string {
  return `(${composition(x)}, ${composition(y)})`;
}

/** Stands where there is no value. */
export const NO_VALUE = '—';

export function orNoValue(value: number | null, format: (value: number) => string): string {
  return value === null ? NO_VALUE : format(value);
}
