import type { Calculation } from '../calculation';
import { composition, lineEquation } from '../text/format';
import { message } from '../text/message';
import { type Entry, inputTerm, remark, statement, step, termsOf, type Working } from './entry';
import { FORMULAS } from './formulas';

export const LINE_NAMES = ['rect', 'q', 'strip'] as const;
export type LineName = (typeof LINE_NAMES)[number];

/** Null for a stripping line that does not exist. */
export function equationOf({ spec, result }: Calculation, line: LineName): string | null {
  const slope = result.lines[`${line}Slope`];
  const intercept = result.lines[`${line}Intercept`];
  if (slope !== null && intercept !== null) return lineEquation(slope, intercept);
  return line === 'q' ? `x = ${composition(spec.zF)}` : null;
}

/** The steps for those of the line's numbers that exist. */
function coefficientSteps({ spec, result }: Calculation, line: LineName): Entry[] {
  const terms = { ...termsOf(spec, inputTerm), ...termsOf(result.lines) };
  const first = line === 'strip' ? (['xInt', 'yInt'] as const) : [];
  return [...first, `${line}Slope` as const, `${line}Intercept` as const].flatMap((quantity) => {
    const found = terms[quantity];
    return found ? step(`quantity.${quantity}`, found, FORMULAS[quantity], terms) : [];
  });
}

export function lineWorking(calculation: Calculation, line: LineName): Working {
  const { qSlope, xInt } = calculation.result.lines;
  const equation = equationOf(calculation, line);
  return {
    title: message(`line.${line}`),
    entries: [
      remark(line === 'q' && qSlope === null ? 'working.line.qVertical' : `working.line.${line}`),
      ...coefficientSteps(calculation, line),
      equation
        ? statement('working.line.equation', equation)
        : remark(xInt === null ? 'working.line.noMeeting' : 'working.line.noVapour'),
    ],
  };
}
