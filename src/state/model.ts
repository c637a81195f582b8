import type { ColumnOptions, EquilibriumTable } from '@/lib/column';
import { fieldsInUse, readSpec } from '@/lib/input/spec';
import { readProblem } from '@/lib/problem/reading';

import { type Draft, useDraft } from './draft';
import { typeTable } from './tables';

/** The attached problem under other options, if it still leads to the same numbers. */
function problemUnder(draft: Draft, options: ColumnOptions): Draft['problem'] {
  if (!draft.problem) return null;
  const { givens } = draft.problem;
  const { derivation, conflicts } = readProblem(givens, options);
  const typed = readSpec(draft, options).values;
  const isSame = fieldsInUse(options).every((field) => derivation.values[field] === typed[field]);
  return isSame && conflicts.length === 0 ? { givens, values: derivation.values } : null;
}

export function changeModel(change: ColumnOptions): void {
  useDraft.setState((draft) => {
    const options = { ...draft.options, ...change };
    return { options, problem: problemUnder(draft, options) };
  });
}

export function putTableToUse(table: EquilibriumTable): void {
  changeModel({ table });
  typeTable(null);
}
