import { fillFields, readSpec, valuesInUse } from '@/lib/input/spec';
import { holdsInputs, thaw } from '@/lib/worksheet/freezing';
import type { Worksheet } from '@/lib/worksheet/schema';

import { EMPTY_DRAFT, useDraft } from './draft';
import { filledGivens, replaceGivens, useProblem } from './problem';
import { worksheets } from './worksheets';

function hasUnsavedDraft(saved: readonly Worksheet[]): boolean {
  const draft = useDraft.getState();
  const { spec } = readSpec(draft, draft.options);
  if (spec) return !saved.some(holdsInputs(spec, draft.options));
  return Object.values(draft.fields).some((text) => text.trim() !== '');
}

function hasUnsavedProblem(saved: readonly Worksheet[]): boolean {
  const givens = filledGivens(useProblem.getState().givens);
  const text = JSON.stringify(givens);
  return (
    givens.length > 0 && !saved.some(({ problem }) => JSON.stringify(problem?.givens) === text)
  );
}

/** Whether reopening would replace typing that no worksheet holds. */
export function wouldLoseWork({ problem }: Worksheet): boolean {
  const saved = worksheets.read();
  return hasUnsavedDraft(saved) || (problem !== null && hasUnsavedProblem(saved));
}

export function reopenWorksheet(worksheet: Worksheet): void {
  const { id, rootId, title, revision } = worksheet;
  const { spec, options, problem } = thaw(worksheet);
  useDraft.setState({
    ...fillFields(EMPTY_DRAFT, valuesInUse(spec, options)),
    options,
    problem,
    selectedStage: null,
    revising: { id, rootId, title, revision },
  });
  if (problem) replaceGivens(problem.givens);
}
