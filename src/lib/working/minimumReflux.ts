import type { Calculation } from '../calculation';
import {
  type ColumnOptions,
  feedStateOf,
  type Point,
  type RefluxLimit,
  type Separation,
  type Split,
} from '../column';
import { composition, pointText, refluxRatio } from '../text/format';
import { message } from '../text/message';
import {
  type Entry,
  equalityText,
  inputTerm,
  quantityTerm,
  remark,
  statement,
  step,
  term,
  type Terms,
  termsOf,
  type Working,
} from './entry';
import { type CurveSource, equilibriumEntries } from './equilibrium';
import { evaluate, parseExpression } from './expression';
import { FORMULAS } from './formulas';

interface PinchSource extends CurveSource {
  spec: Pick<Separation, 'alpha' | 'zF' | 'q'>;
}

function pinchTerms({ x, y }: Point) {
  return { x: quantityTerm('xPinch', x), y: quantityTerm('yPinch', y) };
}

function onCurve(source: PinchSource, wanted: 'x' | 'y', pinch: Point): Entry[] {
  return equilibriumEntries(source, message('working.pinch.onCurve'), wanted, pinchTerms(pinch));
}

/** How x is found where the q-line meets the curve. */
export function pinchLiquidEntries(source: PinchSource, pinch: Point): Entry[] {
  const { spec, options } = source;
  const inputs = termsOf(spec, inputTerm);
  const pair = pinchTerms(pinch);

  const state = feedStateOf(spec.q);
  if (state === 'saturatedLiquid') {
    return [step('working.pinch.vertical', pair.x, 'zF', inputs)];
  }
  if (state === 'saturatedVapour') {
    return [step('working.pinch.horizontal', pair.y, 'zF', inputs), ...onCurve(source, 'x', pinch)];
  }
  if (options.table) return [statement('working.pinch.meeting', equalityText(pair.x))];

  const middle = 'alpha - (alpha - 1) * (q + zF)';
  const discriminant = 'k ^ 2 + 4 * q * (alpha - 1) * zF';
  const k = term('k', evaluate(parseExpression(middle), { ...spec }));
  const delta = term('Δ', evaluate(parseExpression(discriminant), { ...spec, k: k.value }));
  return [
    step('working.pinch.quadratic', k, middle, inputs),
    step('working.pinch.discriminant', delta, discriminant, { ...inputs, k }),
    step('working.pinch.root', pair.x, '2 * zF / (k + sqrt(delta))', { ...inputs, k, delta }),
  ];
}

function tangentEntries({ tangentPinch }: RefluxLimit, terms: Terms): Entry[] {
  if (!tangentPinch) return [];
  const { section, x, y, R } = tangentPinch;
  const formula =
    section === 'rect' ? '(xD - y) / (y - x)' : '((x - xB) / (y - x) * (1 - DF) + 1 - q) / DF - 1';
  const title = message(`working.rmin.tangent.${section}`, { point: pointText(tangentPinch) });
  const point = { x: term('x_t', x, composition), y: term('y_t', y, composition) };
  return [step(title, quantityTerm('Rmin', R), formula, { ...terms, ...point })];
}

/** What Rmin's working needs, none of which depends on R. */
export interface LimitSource {
  separation: Separation;
  options: ColumnOptions;
  split: Split;
  Rmin: number;
  limit: RefluxLimit;
}

/** From the pinch point to Rmin. Where the textbook formula does not govern, it is shown too. */
export function limitEntries({ separation, split, Rmin, limit }: LimitSource): Entry[] {
  const { feedPinch, governs } = limit;
  const terms = {
    ...termsOf(separation, inputTerm),
    ...termsOf({ xPinch: feedPinch.x, yPinch: feedPinch.y, DF: split.DF }),
  };
  const minimum = quantityTerm('Rmin', Rmin);
  if (governs === 'feedPinch') return [step('working.rmin.formula', minimum, FORMULAS.Rmin, terms)];

  const governing = {
    tangentPinch: tangentEntries(limit, terms),
    vapour: [step('working.rmin.vapourLimit', minimum, '(1 - q) / DF - 1', terms)],
    zero: [statement(null, equalityText(minimum))],
  };
  return [
    step('working.rmin.formula', term('R*', feedPinch.R), FORMULAS.Rmin, terms),
    remark(`working.rmin.because.${governs}`),
    ...governing[governs],
  ];
}

export function minimumRefluxEntries(source: LimitSource): Entry[] {
  const { separation: spec, options, limit } = source;
  const isFromVapour = feedStateOf(spec.q) === 'saturatedVapour';
  return [
    ...pinchLiquidEntries({ spec, options }, limit.feedPinch),
    ...(isFromVapour ? [] : onCurve({ spec, options }, 'y', limit.feedPinch)),
    ...limitEntries(source),
  ];
}

export function minimumRefluxWorking({ spec, options, result }: Calculation): Working {
  const { Rmin, limit, ratio, balance } = result;
  const entries = minimumRefluxEntries({ separation: spec, options, split: balance, Rmin, limit });
  if (ratio !== null) {
    const terms = { R: inputTerm('R', spec.R), Rmin: quantityTerm('Rmin', Rmin) };
    const margin = term('R/R_min', ratio, refluxRatio);
    entries.push(step('quantity.ROverRmin', margin, FORMULAS.ROverRmin, terms));
  }
  return { title: message('quantity.Rmin'), entries };
}
