import { composition, decimal } from './text/format';
import type { Translate } from './text/message';
import { notation } from './text/notation';

/** What a quantity measures, which settles its unit, its range and how it is written. */
export type Measure =
  | 'composition'
  | 'share'
  | 'positive'
  | 'signed'
  | 'count'
  | 'molarFlow'
  | 'massFlow'
  | 'molarMass'
  | 'temperature'
  | 'molarHeatCapacity'
  | 'massHeatCapacity'
  | 'molarHeat'
  | 'massHeat'
  | 'duty';

/** Every named number of a column, with its symbol and measure. */
const QUANTITY_TABLE = {
  alpha: ['α', 'positive'],
  zF: ['z_F', 'composition'],
  xD: ['x_D', 'composition'],
  xB: ['x_B', 'composition'],
  q: ['q', 'signed'],
  R: ['R', 'positive'],
  ROverRmin: ['R/R_min', 'positive'],

  MLight: ['M_light', 'molarMass'],
  MHeavy: ['M_heavy', 'molarMass'],
  wF: ['w_F', 'composition'],
  wD: ['w_D', 'composition'],
  wB: ['w_B', 'composition'],
  MRatio: ['M_light/M_heavy', 'positive'],
  MF: ['M_F', 'molarMass'],
  MD: ['M_D', 'molarMass'],
  MB: ['M_B', 'molarMass'],

  vapourFraction: ['f', 'share'],
  feedT: ['T_F', 'temperature'],
  bubbleT: ['T_b', 'temperature'],
  dewT: ['T_d', 'temperature'],
  cpLiquid: ['c_pL', 'molarHeatCapacity'],
  cpVapour: ['c_pV', 'molarHeatCapacity'],
  latent: ['λ', 'molarHeat'],
  cpLiquidMass: ['c′_pL', 'massHeatCapacity'],
  cpVapourMass: ['c′_pV', 'massHeatCapacity'],
  latentMass: ['λ′', 'massHeat'],

  F: ['F', 'molarFlow'],
  massF: ['G_F', 'massFlow'],
  D: ['D', 'molarFlow'],
  massD: ['G_D', 'massFlow'],
  B: ['B', 'molarFlow'],
  massB: ['G_B', 'massFlow'],
  DF: ['D/F', 'composition'],
  massDF: ['G_D/G_F', 'composition'],
  recoveryLight: ['η_light', 'composition'],
  recoveryHeavy: ['η_heavy', 'composition'],
  L: ['L', 'molarFlow'],
  V: ['V', 'molarFlow'],
  Ls: ['L′', 'molarFlow'],
  Vs: ['V′', 'molarFlow'],
  boilup: ['V′/B', 'positive'],

  rectSlope: ['m', 'composition'],
  rectIntercept: ['b', 'composition'],
  stripSlope: ['m′', 'positive'],
  stripIntercept: ['b′', 'signed'],
  qSlope: ['m_q', 'signed'],
  qIntercept: ['b_q', 'signed'],
  xInt: ['x_int', 'composition'],
  yInt: ['y_int', 'composition'],

  xPinch: ['x*', 'composition'],
  yPinch: ['y*', 'composition'],
  Rmin: ['R_min', 'signed'],
  Nmin: ['N_min', 'positive'],

  condenserDuty: ['Q_C', 'duty'],
  reboilerDuty: ['Q_R', 'duty'],

  x1: ['x_1', 'composition'],
  y2: ['y_2', 'composition'],
  totalStages: ['N', 'positive'],
  feedStage: ['n_F', 'count'],
} as const satisfies Record<string, readonly [string, Measure]>;

export type Quantity = keyof typeof QUANTITY_TABLE;
export type Values = Partial<Record<Quantity, number>>;

/** From what an exercise states first to what it asks for last. The six lead. */
export const QUANTITIES = Object.keys(QUANTITY_TABLE) as Quantity[];

export function isQuantity(name: string): name is Quantity {
  return Object.hasOwn(QUANTITY_TABLE, name);
}

export function symbolOf(quantity: Quantity): string {
  return notation(QUANTITY_TABLE[quantity][0]);
}

export function symbolList(quantities: readonly Quantity[], t: Translate): string {
  return quantities.map(symbolOf).join(t('common.comma'));
}

export function measureOf(quantity: Quantity): Measure {
  return QUANTITY_TABLE[quantity][1];
}

const BASE_UNITS: Partial<Record<Measure, string>> = {
  molarFlow: 'kmol/h',
  massFlow: 'kg/h',
  molarMass: 'kg/kmol',
  temperature: '°C',
  molarHeatCapacity: 'kJ/(kmol·K)',
  massHeatCapacity: 'kJ/(kg·K)',
  molarHeat: 'kJ/kmol',
  massHeat: 'kJ/kg',
  duty: 'kJ/h',
};

/** The unit that a quantity's values are held in, or nothing for a pure number. */
export function unitOf(quantity: Quantity): string | undefined {
  return BASE_UNITS[measureOf(quantity)];
}

export function formatQuantity(quantity: Quantity, value: number): string {
  const measure = measureOf(quantity);
  if (measure === 'count') return String(value);
  return measure === 'composition' ? composition(value) : decimal(value);
}
