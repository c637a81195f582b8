import type { ColumnOptions } from '../column';
import { QUANTITIES, type Quantity, type Values } from '../quantities';
import { type Conflict, Derivation } from './derivation';
import { forwardValue, holds, membersOf } from './relation';
import { RELATIONS } from './relations';
import { areSame, isWithinRounding, type Mismatch } from './rounding';

/** A value that is `other` by another route, as near as the exercise's rounding allows. */
export interface Gap {
  quantity: Quantity;
  value: number;
  other: number;
  givens: Quantity[];
}

export interface Solution {
  /** The givens as typed, and all that follows. */
  values: Values;
  conflicts: Conflict[];
  gaps: Gap[];
  derivation: Derivation;
}

interface Comparison extends Mismatch {
  quantity: Quantity;
  value: number;
}

/** Each given that the givens before it had already settled, against what they made it. */
function repeatedGivens(
  { deductions }: Derivation,
  givens: Values,
  roundings: Values
): Comparison[] {
  return [...deductions.keys()].flatMap((quantity) => {
    const value = givens[quantity];
    if (value === undefined) return [];
    const sizeAt = (values: Values) => value - values[quantity]!;
    return { quantity, value, reads: [quantity], sizeAt, slack: roundings[quantity] ?? 0 };
  });
}

/** Each relation that was not needed, and must hold all the same. */
function spareRelations({ values, deductions, options }: Derivation): Comparison[] {
  const used = new Set([...deductions.values()].flatMap(({ relations }) => relations));
  return RELATIONS.flatMap((relation) => {
    const { quantity, assumption, isOneOfMany } = relation;
    const reads = membersOf(relation);
    if (used.has(relation) || isOneOfMany || reads.some((member) => !(member in values))) return [];
    const sizeAt = (at: Values) => at[quantity]! - forwardValue(relation, at, options);
    const isBinding =
      holds(relation, values, options) ?? !assumption?.excuses(sizeAt(values), values, options);
    return isBinding ? { quantity, value: values[quantity]!, reads, sizeAt, slack: 0 } : [];
  });
}

/** Drops each finding that only repeats one among fewer givens. */
function distinct<Finding extends { givens: Quantity[] }>(findings: Finding[]): Finding[] {
  const bySize = [...findings].sort((a, b) => a.givens.length - b.givens.length);
  const repeats = (later: Finding, earlier: Finding) =>
    earlier.givens.every((given) => later.givens.includes(given));
  return bySize.filter(
    (later, i) => !bySize.slice(0, i).some((earlier) => repeats(later, earlier))
  );
}

function judge(derivation: Derivation, typed: Values, roundings: Values): Solution {
  const conflicts = [...derivation.conflicts];
  const gaps: Gap[] = [];
  for (const comparison of [
    ...repeatedGivens(derivation, typed, roundings),
    ...spareRelations(derivation),
  ]) {
    const { quantity, value, reads, sizeAt } = comparison;
    const other = value - sizeAt(derivation.values);
    if (areSame(value, other)) continue;
    const givens = [
      ...new Set([...derivation.givensBehind(reads), ...(quantity in typed ? [quantity] : [])]),
    ];
    const finding = { quantity, value, givens };
    if (isWithinRounding(derivation, roundings, comparison)) gaps.push({ ...finding, other });
    else
      conflicts.push({
        ...finding,
        kind: 'disagree',
        other: Number.isFinite(other) ? other : null,
      });
  }
  const values = { ...derivation.values, ...typed };
  return { values, conflicts: distinct(conflicts), gaps: distinct(gaps), derivation };
}

function usesFalseAssumption({ deductions, values, options }: Derivation): boolean {
  const used = [...deductions.values()].flatMap(({ relations }) => relations);
  return used.some((relation) => relation.assumption && holds(relation, values, options) === false);
}

const ASSUMPTIONS = [...new Set(RELATIONS.flatMap(({ assumption }) => assumption ?? []))];

/**
 * Takes the givens one at a time, the six first, and derives all that follows after each. A given
 * that is already settled is only compared, so the working never mixes two roundings of one fact.
 * Then each textbook assumption is tried, and kept unless the outcome speaks against it.
 */
export function solveProblem(givens: Values, roundings: Values, options: ColumnOptions): Solution {
  const sure = new Derivation(options);
  for (const quantity of QUANTITIES) {
    const value = givens[quantity];
    if (value !== undefined && !(quantity in sure.values)) sure.give(quantity, value);
  }

  return ASSUMPTIONS.reduce(
    (solution, assumption) => {
      const derivation = solution.derivation.assuming(assumption);
      const addsNothing = derivation.deductions.size === solution.derivation.deductions.size;
      if (addsNothing || usesFalseAssumption(derivation)) return solution;
      const trial = judge(derivation, givens, roundings);
      return trial.conflicts.length > solution.conflicts.length ? solution : trial;
    },
    judge(sure, givens, roundings)
  );
}
