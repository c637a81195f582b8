import type { ColumnOptions } from '../column';
import { QUANTITIES, type Values } from '../quantities';
import { Derivation } from './derivation';
import { judge, type Solution } from './judge';
import { holds } from './relation';
import { RELATIONS } from './relations';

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
