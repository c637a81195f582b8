import { governingPinch, totalRefluxLines } from '../column';
import type { Diagram } from '../plot/layout';
import { dots } from '../plot/marks';
import { type BoundedColumn, highEndMessage, lowEndMessage } from '../reflux/limits';
import type { Translate } from '../text/message';
import { lineMarks, trayCurveMarks } from './column';
import { equilibriumMarks, squareDiagram, targetMarks } from './square';
import { stageNumbers, staircaseMark } from './steps';

/** A hair above minimum reflux, where the steps crowd into the pinch if there is one. */
export function minimumRefluxDiagram(column: BoundedColumn, t: Translate): Diagram {
  const { spec, result } = column.nearMinimum;
  const pinch = governingPinch(column.limit);
  const marks = [
    ...equilibriumMarks(column.nearMinimum, t),
    ...lineMarks(spec, result, t),
    ...targetMarks(spec),
    staircaseMark(result.stages, 'staircase', t('chart.staircase')),
    ...(pinch ? [dots('selection', [pinch], 4.5, t('chart.pinch'))] : stageNumbers(result.stages)),
  ];
  return squareDiagram(marks, t(lowEndMessage(column)), t);
}

export function totalRefluxDiagram(column: BoundedColumn, t: Translate): Diagram {
  const { separation, options, equilibrium } = column;
  const stages = column.totalReflux?.stages ?? [];
  const marks = [
    ...equilibriumMarks({ spec: separation, options }, t),
    ...trayCurveMarks({ equilibrium, lines: totalRefluxLines(separation), options }, t),
    ...targetMarks(separation),
    staircaseMark(stages, 'staircase', t('chart.staircase')),
    ...stageNumbers(stages),
  ];
  return squareDiagram(marks, t(highEndMessage(column)), t);
}
