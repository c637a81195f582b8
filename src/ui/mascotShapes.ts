import { PALETTES } from '../theme';

const { ink, card, action, feasible } = PALETTES.light;

/** A column with a staircase inside, on a square of 120. The app icon is drawn from it too. */
export const MASCOT_SHAPES = [
  { d: 'M60 16V8H97V24M97 40V52H110M60 104V112H97V100M12 66H34', fill: 'none' },
  { d: 'M24 59L32 66L24 73M104 46L111 52L104 58', fill: 'none' },
  { d: 'M36 38A24 22 0 0 1 84 38V84A24 20 0 0 1 36 84Z', fill: card },
  { d: 'M84 54H72V65H60V76H48V87H36.3A24 20 0 0 0 84 84Z', fill: action },
  { d: 'M89 32A8 8 0 1 0 105 32A8 8 0 1 0 89 32Z', fill: feasible },
  { d: 'M90 93A7 7 0 1 0 104 93A7 7 0 1 0 90 93Z', fill: card },
  { d: 'M51 33V36M69 33V36M54 43Q60 48 66 43', fill: 'none' },
];

export const MASCOT_STROKE = {
  stroke: ink,
  strokeWidth: 3.5,
  strokeLinecap: 'round',
  strokeLinejoin: 'round',
} as const;
