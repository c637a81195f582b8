import * as v from 'valibot';

import type { FeedState } from '@/lib/column';
import { valuesInUse } from '@/lib/input/spec';
import { blankGiven, FEED_STATES, type GivenKind } from '@/lib/problem/catalogue';
import type { ProblemReading } from '@/lib/problem/reading';
import type { Given } from '@/lib/problem/types';
import { valueFormat } from '@/lib/stored/format';
import { givensSchema } from '@/lib/stored/schemas';

import { fillDraft } from './draft';
import { autosavedStore } from './slots';

export const useProblem = autosavedStore(
  'problem',
  valueFormat(v.object({ givens: givensSchema }), { givens: [] })
);

export function filledGivens(givens: readonly Given[]): Given[] {
  return givens.filter(({ text }) => text.trim() !== '');
}

export function replaceGivens(givens: Given[]): void {
  useProblem.setState({ givens });
}

export function addGivens(kinds: readonly GivenKind[]): void {
  const { givens } = useProblem.getState();
  const absent = kinds.filter((kind) => givens.every((given) => given.kind !== kind));
  replaceGivens([...givens, ...absent.map(blankGiven)]);
}

export function changeGiven(kind: string, change: Partial<Given>): void {
  const { givens } = useProblem.getState();
  replaceGivens(givens.map((given) => (given.kind === kind ? { ...given, ...change } : given)));
}

export function removeGiven(kind: string): void {
  replaceGivens(useProblem.getState().givens.filter((given) => given.kind !== kind));
}

/** Brings the fields that the state needs, in place of empty ones that another state brought. */
export function chooseFeedState(state: FeedState): void {
  const brought = Object.values(FEED_STATES).flatMap<string>(({ needs }) => needs);
  replaceGivens(
    useProblem.getState().givens.filter(({ kind, text }) => text || !brought.includes(kind))
  );
  changeGiven('feedState', { text: state });
  addGivens(FEED_STATES[state].needs);
}

/** Sends the values that fit together exactly, so that the Workbench's flows match its six. */
export function sendToWorkbench({ givens, derivation: { values, options } }: ProblemReading): void {
  fillDraft(valuesInUse(values, options), { givens: filledGivens(givens), values });
}
