import type { Calculation } from '../calculation';
import type { Marking } from '../marking';
import { stageItem } from '../marking/items';
import type { Diagram } from '../plot/layout';
import { dots, line, type Mark } from '../plot/marks';
import type { Translate } from '../text/message';
import { LINE_NAMES } from '../working/lines';
import { equilibriumMarks, squareDiagram } from './square';
import { stageNumbers, staircaseMark, stepCorners, type Tread } from './steps';

/** Their steps until an x is missing. Filling that in would give the answer away. */
function typedTreads({ verdicts, trace }: Marking): Tread[] {
  const hasX = (n: number) =>
    (verdicts.get(stageItem('x', n))?.outcome ?? 'unreadable') !== 'unreadable';
  const last = trace.treads.find(({ n }) => !hasX(n + 1));
  if (!last || !hasX(1)) return [];
  const goesOn = verdicts.has(stageItem('y', last.n + 1));
  return [...trace.treads.slice(0, last.n - 1), goesOn ? last : { ...last, yNext: last.yIn }];
}

function typedLines({ verdicts, trace: { used } }: Marking, t: Translate): Mark[] {
  return LINE_NAMES.flatMap((name) => {
    const [slope, intercept] = [`${name}Slope`, `${name}Intercept`] as const;
    if (!verdicts.has(slope) || !verdicts.has(intercept)) return [];
    const ends = [0, 1].map((x) => ({ x, y: used[slope]! * x + used[intercept]! }));
    return line(name, ends, t(`chart.${name}`));
  });
}

/** The student's own lines and staircase, over the true staircase once that is asked for. */
export function studentDiagram(
  calculation: Calculation,
  marking: Marking,
  showsTruth: boolean,
  t: Translate
): Diagram {
  const treads = typedTreads(marking);
  const slips = treads.flatMap((tread) => {
    const [, corner, end] = stepCorners(treads, tread);
    if (marking.firstWrong?.item === stageItem('x', tread.n)) return corner;
    return marking.firstWrong?.item === stageItem('y', tread.n + 1) ? end : [];
  });
  const marks = [
    ...equilibriumMarks(calculation, t),
    ...typedLines(marking, t),
    ...(showsTruth
      ? [staircaseMark(calculation.result.stages, 'second', t('check.trueSteps'))]
      : []),
    { ...staircaseMark(treads, 'staircase', t('check.yourSteps')), id: 'own-staircase' },
    ...(slips.length > 0 ? [dots('warning', slips, 4.5, t('check.firstSlip'))] : []),
    ...stageNumbers(treads),
  ];
  return squareDiagram(marks, t('check.spoken', { steps: treads.length }), t);
}
