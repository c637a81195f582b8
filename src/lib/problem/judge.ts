import { roundUpCount } from '../column';
import type { Quantity, Values } from '../quantities';
import { type Conflict, Derivation } from './derivation';
import { crossedBoilingPoint } from './possible';
import { forwardValue, holds, membersOf, soleUnknown } from './relation';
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
  { deductions, values: derived }: Derivation,
  givens: Values,
  roundings: Values
): Comparison[] {
  return [...deductions.keys()].flatMap((quantity) => {
    const value = givens[quantity];
    const isRoundedUp = quantity === 'totalStages' && value === roundUpCount(derived[quantity]!);
    if (value === undefined || isRoundedUp) return [];
    const sizeAt = (values: Values) => value - values[quantity]!;
    return { quantity, value, reads: [quantity], sizeAt, slack: roundings[quantity] ?? 0 };
  });
}

/** Each relation that was not needed, and must hold all the same. */
function spareRelations({ values, deductions, options }: Derivation): Comparison[] {
  const used = new Set([...deductions.values()].flatMap(({ relations }) => relations));
  return RELATIONS.flatMap((relation) => {
    const { quantity, assumption, isSearch } = relation;
    const reads = membersOf(relation);
    if (used.has(relation) || isSearch || reads.some((member) => values[member] === undefined))
      return [];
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

/** Values that no column can have beside the others, though no relation is left unbalanced. */
function deadEnds(derivation: Derivation): Conflict[] {
  const { values, options } = derivation;
  const fruitless = RELATIONS.filter(
    (relation) =>
      relation.isSearch &&
      soleUnknown(relation, values) === relation.quantity &&
      holds(relation, values, options)
  ).map(({ inputs }) => inputs);
  const boilingPoint = crossedBoilingPoint(values);
  if (boilingPoint) fruitless.push(['feedT', boilingPoint, 'q']);
  return fruitless.map((involved) => {
    const quantity = involved.at(-1)!;
    return {
      kind: 'disagree',
      quantity,
      value: values[quantity]!,
      other: null,
      givens: derivation.givensBehind(involved),
    };
  });
}

export function judge(derivation: Derivation, typed: Values, roundings: Values): Solution {
  const conflicts = [...derivation.conflicts, ...deadEnds(derivation)];
  const gaps: Gap[] = [];
  const weigh = (among: Derivation, comparisons: Comparison[]) => {
    for (const comparison of comparisons) {
      const { quantity, value, reads, sizeAt } = comparison;
      const other = value - sizeAt(among.values);
      if (areSame(value, other)) continue;
      const givens = [
        ...new Set([...among.givensBehind(reads), ...(quantity in typed ? [quantity] : [])]),
      ];
      const finding = { quantity, value, givens };
      if (!isWithinRounding(among, roundings, comparison)) {
        conflicts.push({
          ...finding,
          kind: 'disagree',
          other: Number.isFinite(other) ? other : null,
        });
      } else if (among === derivation) {
        gaps.push({ ...finding, other });
      }
    }
  };
  weigh(derivation, [
    ...repeatedGivens(derivation, typed, roundings),
    ...spareRelations(derivation),
  ]);

  // Givens that each pass as rounding can still contradict one another. A count may be rounded up.
  if (gaps.length > 0) {
    const asTyped = new Derivation(derivation.options);
    Object.assign(asTyped.values, typed, { totalStages: undefined });
    weigh(asTyped, spareRelations(asTyped));
  }
  const values = { ...derivation.values, ...typed };
  return { values, conflicts: distinct(conflicts), gaps: distinct(gaps), derivation };
}
