import {
  type ColumnOptions,
  type EquilibriumTable,
  MAX_ALPHA,
  MAX_Q,
  MAX_REFLUX,
  measuredCurve,
  type Separation,
  type Spec,
  withoutDust,
} from '../column';
import { symbolOf } from '../quantities';
import { asTyped, composition, exactText } from '../text/format';
import { type Message, message } from '../text/message';
import { readNumber, type Rule, upTo } from './number';

export const SPEC_FIELDS = ['alpha', 'zF', 'xD', 'xB', 'q', 'R'] as const;
export type SpecField = (typeof SPEC_FIELDS)[number];

export interface SpecText {
  /** A field that was never touched is absent. */
  fields: Partial<Record<SpecField, string>>;
  /** The fields that the app filled in, which may have any number of decimals. */
  exact: SpecField[];
}

type Errors = Partial<Record<SpecField, Message>>;

export interface SpecReading {
  /** The fields that are right on their own. */
  values: Partial<Spec>;
  errors: Errors;
  /** The fields that are untouched or wrong. */
  unsettled: SpecField[];
  separation: Separation | null;
  spec: Spec | null;
}

/** The fields that a model reads. A table takes the place of α. */
export function fieldsInUse({ table }: ColumnOptions): SpecField[] {
  return SPEC_FIELDS.filter((field) => !(table && field === 'alpha'));
}

export function valuesInUse(values: Partial<Spec>, options: ColumnOptions): Partial<Spec> {
  return Object.fromEntries(fieldsInUse(options).map((field) => [field, values[field]]));
}

function fractionRule(field: SpecField): Rule {
  const name = symbolOf(field);
  return (x) => {
    if (x > 0 && x < 1) return null;
    return x > 1 && x < 100
      ? message('input.percent', { name, typed: x, meant: exactText(withoutDust(x / 100)) })
      : message('input.fraction', { name });
  };
}

const RULES: Record<SpecField, Rule> = {
  alpha: upTo(symbolOf('alpha'), MAX_ALPHA, 1),
  zF: fractionRule('zF'),
  xD: fractionRule('xD'),
  xB: fractionRule('xB'),
  q: (q) => (Math.abs(q) <= MAX_Q ? null : message('input.q', { max: MAX_Q })),
  R: upTo(symbolOf('R'), MAX_REFLUX),
};

/** xB < zF < xD, as pairs. */
export const RISING_PAIRS = [
  ['xB', 'zF'],
  ['zF', 'xD'],
  ['xB', 'xD'],
] as const;

function orderErrors(values: Partial<Spec>): Errors {
  const errors: Errors = {};
  const naming = (field: SpecField, other: SpecField, value: number) => ({
    name: symbolOf(field),
    other: symbolOf(other),
    value: asTyped(value) ?? composition(value),
  });
  for (const [lower, upper] of RISING_PAIRS) {
    const { [lower]: low, [upper]: high } = values;
    if (low === undefined || high === undefined || low < high) continue;
    errors[lower] ??= message('input.mustBeBelow', naming(lower, upper, high));
    errors[upper] ??= message('input.mustBeAbove', naming(upper, lower, low));
  }
  return errors;
}

/** No staircase crosses an azeotrope, so each product must lie on the feed's side of it. */
function azeotropeErrors({ zF, xD, xB }: Partial<Spec>, table: EquilibriumTable): Errors {
  if (zF === undefined) return {};
  const curve = measuredCurve(table);
  if (curve.vapour(zF) <= zF) return { zF: message('input.feedNotVolatile') };
  const errors: Errors = {};
  for (const x of curve.azeotropes) {
    const at = { x: composition(x) };
    if (x > zF && x <= (xD ?? 0)) errors.xD ??= message('input.azeotropeAbove', at);
    if (x < zF && x >= (xB ?? 1)) errors.xB = message('input.azeotropeBelow', at);
  }
  return errors;
}

export function readSpec({ fields, exact }: SpecText, options: ColumnOptions = {}): SpecReading {
  const inUse = fieldsInUse(options);
  const values: Partial<Spec> = {};
  const errors: Errors = {};
  for (const field of inUse) {
    const text = fields[field];
    if (text === undefined) continue;
    const decimals = exact.includes(field) ? Infinity : undefined;
    const { value, error } = readNumber(text, symbolOf(field), RULES[field], decimals);
    if (error) errors[field] = error;
    else values[field] = value;
  }
  if (options.table) Object.assign(errors, azeotropeErrors(values, options.table));
  Object.assign(errors, orderErrors(values));

  const unsettled = inUse.filter((field) => values[field] === undefined || errors[field]);
  // With a table the engine ignores α, and 0 says so in a stored record.
  const { R, ...separation } = { alpha: 0, ...values } as Spec;
  return {
    values,
    errors,
    unsettled,
    separation: unsettled.every((field) => field === 'R') ? separation : null,
    spec: unsettled.length === 0 ? { ...separation, R } : null,
  };
}

/** Writes values into fields with every digit. */
export function fillFields({ fields, exact }: SpecText, values: Partial<Spec>): SpecText {
  const filled = { ...fields };
  for (const field of SPEC_FIELDS) {
    const value = values[field];
    if (value !== undefined) filled[field] = exactText(value);
  }
  return {
    fields: filled,
    exact: SPEC_FIELDS.filter((field) => values[field] !== undefined || exact.includes(field)),
  };
}
