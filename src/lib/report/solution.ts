import type { Calculation } from '../calculation';
import { problemEntries } from '../problem/working';
import type { Translate } from '../text/message';
import { type Row, rowsToText } from '../text/rows';
import { FLOWS, flowWorking } from '../working/balance';
import { minimumStagesEntry } from '../working/count';
import { type Entry, linesOf, stepText, type Working } from '../working/entry';
import { LINE_NAMES, lineWorking } from '../working/lines';
import { minimumRefluxWorking } from '../working/minimumReflux';
import { stageEntries, stageTitle } from '../working/stage';
import { flatten } from '../working/typeset';
import { answerLines, closingLines, headerLine, inputsLine, type Report } from './summary';

export interface Section {
  title: string;
  entries: Entry[];
}

/** The same entries that the screens show, in the order of a solution on paper. */
export function solutionSections(calculation: Calculation, t: Translate): Section[] {
  const { spec, options, result } = calculation;
  const titled = ({ title, entries }: Working) => ({ title: t(title), entries });
  return [
    {
      title: t('result.balance'),
      entries: FLOWS.flatMap((flow) => flowWorking(calculation, flow).entries),
    },
    titled(minimumRefluxWorking(calculation)),
    { title: t('quantity.Nmin'), entries: [minimumStagesEntry(spec, options, result.Nmin)] },
    ...LINE_NAMES.map((line) => titled(lineWorking(calculation, line))),
    ...result.stages.map((stage) => ({
      title: stageTitle(stage, options, t),
      entries: stageEntries(calculation, stage),
    })),
  ];
}

export function entryLines(entry: Entry, t: Translate): string[] {
  if (entry.kind === 'remark') return [t(entry.text)];
  const lines = entry.kind === 'step' ? [stepText(entry)] : linesOf(entry, t).map(flatten);
  return [...(entry.title ? [t(entry.title)] : []), ...lines.map((line) => `    ${line}`)];
}

function tableLines({ options: { table } }: Calculation): Row[] {
  if (!table) return [];
  return (['x', 'y'] as const).map((axis) => [axis, ...table[axis].map(String)]);
}

export function solutionText(report: Report, t: Translate): string {
  const { calculation } = report;
  const { problem, options } = calculation;
  const heading = (title: string) => ['', `[${title}]`];
  const sectionLines = ({ title, entries }: Section) => [
    ...heading(title),
    ...entries.flatMap((entry) => entryLines(entry, t)),
  ];
  const lead = problem && {
    title: t('problem.section'),
    entries: problemEntries(problem, options),
  };
  return rowsToText([
    headerLine(report, t),
    ...(lead ? [...sectionLines(lead), ''] : []),
    inputsLine(calculation, t),
    ...tableLines(calculation),
    ...solutionSections(calculation, t).flatMap(sectionLines),
    ...heading(t('report.answer')),
    ...answerLines(calculation, t),
    ...closingLines(report, t),
  ]);
}
