import { create } from 'zustand';

import type { RangeText, RangeUnit } from '@/lib/input/range';

interface RefluxState {
  range: RangeText;
  unit: RangeUnit;
  /** The index of the candidate whose row is open. */
  open: number | null;
  /** The number of stages in the backwards question, as typed. */
  stages: string;
}

export const useReflux = create<RefluxState>(() => ({
  range: {},
  unit: 'R',
  open: null,
  stages: '',
}));

export function typeRange(typed: RangeText): void {
  useReflux.setState(({ range }) => ({ range: { ...range, ...typed }, open: null }));
}

export function chooseRangeUnit(unit: RangeUnit): void {
  useReflux.setState({ unit, open: null });
}

export function openCandidate(open: number | null): void {
  useReflux.setState({ open });
}

export function typeStages(stages: string): void {
  useReflux.setState({ stages });
}
