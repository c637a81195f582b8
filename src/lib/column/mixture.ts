import { gap } from './precision';

/** Both mole fractions of a stream. Near purity, 1 − light has too few digits to stand for heavy. */
export interface Mixture {
  light: number;
  heavy: number;
}

export function mixtureOf(light: number): Mixture {
  return { light, heavy: gap(1, light) };
}
