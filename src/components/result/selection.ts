import type { Calculation } from '@/lib/calculation';

/** What the parts of a result that share the selected stage are given. */
export interface SelectionProps {
  calculation: Calculation;
  selected: number | null;
  onSelect: (stage: number | null) => void;
}

/** The stage one along from the selected one. With none selected, either way leads to the top. */
export function neighbourStage(selected: number | null, direction: number, count: number): number {
  return selected === null ? 1 : Math.min(Math.max(selected + direction, 1), count);
}
