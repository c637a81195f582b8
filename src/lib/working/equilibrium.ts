import { type ColumnOptions, type EquilibriumTable, measuredCurve } from '../column';
import { pointText } from '../text/format';
import type { Message } from '../text/message';
import { type Entry, inputTerm, leadsToText, remark, statement, step, type Term } from './entry';
import { liquidFormula, vapourFormula } from './formulas';

/** The source of the equilibrium curve. */
export interface CurveSource {
  spec: { alpha: number };
  options: ColumnOptions;
}

function neighboursRemark(table: EquilibriumTable, x: number): Entry {
  const [below, above] = measuredCurve(table).neighbours(x);
  return remark('working.neighbours', { below: pointText(below), above: pointText(above) });
}

/** One phase of an equilibrium pair from the other: by formula, or read off the measured curve. */
export function equilibriumEntries(
  { spec, options }: CurveSource,
  title: Message,
  wanted: 'x' | 'y',
  { x, y }: { x: Term; y: Term }
): Entry[] {
  const [known, found] = wanted === 'x' ? [y, x] : [x, y];
  if (options.table) {
    return [statement(title, leadsToText(known, found)), neighboursRemark(options.table, x.value)];
  }
  const formula = wanted === 'x' ? liquidFormula('y') : vapourFormula('x');
  return [step(title, found, formula, { x, y, alpha: inputTerm('alpha', spec.alpha) })];
}
