import { fixed } from '../text/format';

export interface Tick {
  value: number;
  text: string;
}

/** Multiples of 1, 2 or 5 times a power of ten, with at most `intervals` gaps from low to high. */
export function ticksBetween(low: number, high: number, intervals: number): Tick[] {
  const rough = (high - low) / Math.max(1, intervals);
  const power = 10 ** Math.floor(Math.log10(rough));
  const step = power * ([1, 2, 5].find((m) => m * power >= rough * (1 - 1e-9)) ?? 10);
  const decimals = Math.max(0, -Math.floor(Math.log10(step) + 1e-9));
  const ticks: Tick[] = [];
  for (let i = Math.ceil(low / step - 1e-3); i <= high / step + 1e-3; i++) {
    ticks.push({ value: i * step, text: fixed(i * step, decimals) });
  }
  return ticks;
}

/** 1, 2 and 5 times each power of ten from low to high. */
export function logTicks(low: number, high: number): Tick[] {
  const ticks: Tick[] = [];
  for (let exponent = Math.floor(Math.log10(low)); 10 ** exponent <= high; exponent++) {
    for (const value of [1, 2, 5].map((m) => m * 10 ** exponent)) {
      ticks.push({ value, text: fixed(value, Math.max(0, -exponent)) });
    }
  }
  return ticks.filter(({ value }) => value >= low && value <= high);
}
