import * as v from 'valibot';

import type { Spec } from '@/lib/column';
import { fillFields, SPEC_FIELDS, type SpecField } from '@/lib/input/spec';
import type { SourceProblem } from '@/lib/problem/types';
import { valueFormat } from '@/lib/stored/format';
import { optionsSchema, problemSchema } from '@/lib/stored/schemas';

import { autosavedStore } from './slots';

const fieldSchema = v.picklist(SPEC_FIELDS);

const draftSchema = v.object({
  fields: v.record(fieldSchema, v.string()),
  exact: v.array(fieldSchema),
  options: optionsSchema,
  problem: v.nullable(problemSchema),
  selectedStage: v.nullable(v.number()),
  // A copy, not just an id, so that revising outlives the deletion of its original.
  revising: v.nullable(
    v.object({ id: v.string(), rootId: v.string(), title: v.string(), revision: v.number() })
  ),
});

export type Draft = v.InferOutput<typeof draftSchema>;

export const EMPTY_DRAFT: Draft = {
  fields: {},
  exact: [],
  options: {},
  problem: null,
  selectedStage: null,
  revising: null,
};

export const useDraft = autosavedStore('draft', valueFormat(draftSchema, EMPTY_DRAFT));

/** An edit by hand detaches the problem, whose working would no longer lead to these numbers. */
export function typeField(field: SpecField, text: string): void {
  useDraft.setState(({ fields, exact }) => ({
    fields: { ...fields, [field]: text },
    exact: exact.filter((other) => other !== field),
    problem: null,
  }));
}

/** Fills fields with exact values, which come from `problem` if one is given. */
export function fillDraft(values: Partial<Spec>, problem: SourceProblem | null = null): void {
  useDraft.setState((draft) => ({ ...fillFields(draft, values), problem, selectedStage: null }));
}

export function selectStage(selectedStage: number | null): void {
  useDraft.setState({ selectedStage });
}

export function stopRevising(): void {
  useDraft.setState({ revising: null });
}

export function clearDraft(): void {
  useDraft.setState(EMPTY_DRAFT);
}
