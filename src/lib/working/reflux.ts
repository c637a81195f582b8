import {
  type Column,
  gillilandEstimate,
  governingPinch,
  hasRealTrays,
  type Stage,
} from '../column';
import { type BoundedColumn, highEndMessage, lowEndMessage } from '../reflux/limits';
import { pointText } from '../text/format';
import { message } from '../text/message';
import { lastStepEntries, liquidTerm, minimumStagesEntry, vapourTerm } from './count';
import {
  type Entry,
  inputTerm,
  leadsToText,
  remark,
  statement,
  step,
  term,
  termsOf,
  type Working,
} from './entry';
import { minimumRefluxEntries } from './minimumReflux';

export function lowLimitEntries(column: BoundedColumn): Entry[] {
  const pinch = governingPinch(column.limit);
  return [
    ...(pinch ? [statement('chart.pinch', pointText(pinch))] : []),
    remark(lowEndMessage(column)),
    ...minimumRefluxEntries(column),
  ];
}

/** A longer staircase is shown by this many steps from each end. */
const END_STEPS = 6;

function stepLines(stages: readonly Stage[]): string[] {
  const lines = stages.map((each) => leadsToText(vapourTerm(each.n, each.yIn), liquidTerm(each)));
  if (lines.length <= 2 * END_STEPS + 1) return lines;
  return [...lines.slice(0, END_STEPS), '…', ...lines.slice(-END_STEPS)];
}

export function highLimitEntries(column: BoundedColumn): Entry[] {
  const { separation, options, Nmin, totalReflux } = column;
  const fewest = minimumStagesEntry(separation, options, Nmin);
  if (!totalReflux) return [remark(highEndMessage(column)), fewest];

  const stepped = [
    statement('reflux.total.steps', ...stepLines(totalReflux.stages)),
    ...lastStepEntries(separation, totalReflux),
  ];
  if (hasRealTrays(options)) return [...stepped, fewest, remark('reflux.total.realTrays')];
  if (options.table) return [...stepped, remark('reflux.total.noFenske')];
  return [...stepped, fewest, remark('reflux.total.whyDifferent')];
}

export function gillilandWorking({ Rmin, Nmin }: Column, R: number): Working {
  const estimate = gillilandEstimate(R, Rmin, Nmin);
  const [X, Y] = [term('X', estimate.X), term('Y', estimate.Y)];
  const terms = { ...termsOf({ Rmin, Nmin }), R: inputTerm('R', R), X, Y };
  const molokanov = '1 - exp((1 + 54.4 * X) / (11 + 117.2 * X) * ((X - 1) / sqrt(X)))';
  return {
    title: message('reflux.gilliland'),
    entries: [
      remark('reflux.gillilandText'),
      step(null, X, '(R - Rmin) / (R + 1)', terms),
      step(null, Y, molokanov, terms),
      step(null, term('N', estimate.stages), '(Nmin + Y) / (1 - Y)', terms),
    ],
  };
}
