import type { Values } from '../quantities';

/** One thing that an exercise states, as the student entered it. */
export interface Given {
  /** An id from the catalogue of givens. */
  kind: string;
  text: string;
  /** An id from the kind's units, or empty for a pure number. */
  unit: string;
}

/** An exercise as it stood when it filled the Workbench. */
export interface SourceProblem {
  givens: Given[];
  /** The givens and all that follows from them, in base units. */
  values: Values;
}
