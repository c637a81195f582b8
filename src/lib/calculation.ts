import { type ColumnOptions, type Result, solveColumn, type Spec } from './column';
import type { SourceProblem } from './problem/types';

export interface CalculationInputs {
  spec: Spec;
  options: ColumnOptions;
  /** The exercise that the six numbers were derived from, if any. */
  problem: SourceProblem | null;
}

/** All that any view of a result shows. It is plain data, so saving it freezes the view. */
export interface Calculation extends CalculationInputs {
  result: Result;
}

export function calculate(
  spec: Spec,
  options: ColumnOptions = {},
  problem: SourceProblem | null = null
): Calculation {
  return { spec, options, problem, result: solveColumn(spec, options) };
}
