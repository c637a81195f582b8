import * as v from 'valibot';

import type { ColumnOptions, EquilibriumTable } from '../column';
import type { Given, SourceProblem } from '../problem/types';

export const finite = v.pipe(v.number(), v.finite());

const fractions = v.array(v.pipe(v.number(), v.minValue(0), v.maxValue(1)));
const efficiency = v.pipe(v.number(), v.gtValue(0), v.maxValue(1));

export const tableSchema: v.GenericSchema<EquilibriumTable> = v.pipe(
  v.object({
    x: fractions,
    y: fractions,
    t: v.optional(v.array(finite)),
    tUnit: v.optional(v.picklist(['°C', 'K', '°F'])),
    name: v.optional(v.string()),
  }),
  v.check(({ x, y, t = x }) => y.length === x.length && t.length === x.length),
  v.check(({ x }) => x.every((value, i) => value > (x[i - 1] ?? -1)))
);

export const optionsSchema: v.GenericSchema<ColumnOptions> = v.object({
  table: v.optional(tableSchema),
  murphree: v.optional(efficiency),
  overall: v.optional(efficiency),
  condenser: v.optional(v.picklist(['total', 'partial'])),
});

export const givensSchema: v.GenericSchema<Given[]> = v.array(
  v.object({ kind: v.string(), text: v.string(), unit: v.string() })
);

export const problemSchema: v.GenericSchema<SourceProblem> = v.object({
  givens: givensSchema,
  values: v.record(v.string(), finite),
});
