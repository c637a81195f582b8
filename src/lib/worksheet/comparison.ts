import type { Calculation } from '../calculation';
import { stageCounts } from '../column';
import { fieldsInUse, SPEC_FIELDS } from '../input/spec';
import { symbolOf } from '../quantities';
import { shownInput } from '../report/inputs';
import { decimal, exactText, NO_VALUE, orNoValue, refluxRatio } from '../text/format';
import { listOf, type Translate } from '../text/message';
import { FLOWS, flowTerm } from '../working/balance';
import { equationOf, LINE_NAMES } from '../working/lines';
import { optionMessages } from '../working/verdict';

interface Fact {
  name: string;
  text: string;
  /** What tells two apart where their text is the same. */
  inFull?: string;
}

export interface Change {
  name: string;
  before: string;
  after: string;
}

function inputFacts({ spec, options }: Calculation, t: Translate): Fact[] {
  const inUse = fieldsInUse(options);
  return [
    ...SPEC_FIELDS.map((field) => ({
      name: symbolOf(field),
      text: inUse.includes(field) ? shownInput(field, spec[field]).text : NO_VALUE,
      inFull: exactText(spec[field]),
    })),
    { name: t('model.title'), text: listOf(optionMessages(options), t) || t('model.default') },
  ];
}

function resultFacts(calculation: Calculation, t: Translate): Fact[] {
  const { status, Rmin, ratio, Nmin, totalStages, feedStage, balance } = calculation.result;
  const counts = totalStages === null ? null : stageCounts(totalStages, calculation.options);
  const flows = FLOWS.map((flow) => flowTerm(balance, flow));
  return [
    { name: t('reflux.status'), text: t(`status.${status}`) },
    { name: t('quantity.totalStages'), text: orNoValue(totalStages, decimal) },
    { name: t('worksheets.compare.whole'), text: String(counts?.whole ?? NO_VALUE) },
    { name: t('worksheets.compare.actual'), text: String(counts?.actual?.whole ?? NO_VALUE) },
    { name: t('quantity.feedStage'), text: orNoValue(feedStage, String) },
    { name: symbolOf('Rmin'), text: decimal(Rmin) },
    { name: symbolOf('ROverRmin'), text: orNoValue(ratio, refluxRatio) },
    { name: symbolOf('Nmin'), text: decimal(Nmin) },
    ...flows.map(({ symbol, text }) => ({ name: symbol, text })),
    ...LINE_NAMES.map((line) => ({
      name: t(`line.${line}`),
      text: equationOf(calculation, line) ?? NO_VALUE,
    })),
  ];
}

function changesBetween(first: Fact[], second: Fact[]): Change[] {
  return first.flatMap((fact, i) => {
    const other = second[i] ?? fact;
    const part = fact.text === other.text ? 'inFull' : 'text';
    const [before = '', after = ''] = [fact[part], other[part]];
    return before === after ? [] : { name: fact.name, before, after };
  });
}

export function haveSameCurve(a: Calculation, b: Calculation): boolean {
  const curveOf = ({ spec, options: { table } }: Calculation) =>
    JSON.stringify(table ? [table.x, table.y] : spec.alpha);
  return curveOf(a) === curveOf(b);
}

/** The inputs and results that differ between two calculations. */
export function compareCalculations(a: Calculation, b: Calculation, t: Translate) {
  const inputs = changesBetween(inputFacts(a, t), inputFacts(b, t));
  if (a.options.table && b.options.table && !haveSameCurve(a, b)) {
    const curve = (side: string) => t('worksheets.compare.curve', { side });
    inputs.push({ name: t('chart.points'), before: curve('A'), after: curve('B') });
  }
  return { inputs, results: changesBetween(resultFacts(a, t), resultFacts(b, t)) };
}
