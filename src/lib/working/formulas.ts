/** The textbook forms that both a result's working and a problem's relations show. */
export const FORMULAS = {
  DF: '(zF - xB) / (xD - xB)',
  rectSlope: 'R / (R + 1)',
  rectIntercept: 'xD / (R + 1)',
  qSlope: 'q / (q - 1)',
  qIntercept: '-zF / (q - 1)',
  xInt: '(zF * (R + 1) + (q - 1) * xD) / (R + q)',
  yInt: 'rectSlope * xInt + rectIntercept',
  stripSlope: '(yInt - xB) / (xInt - xB)',
  stripIntercept: 'xB * (1 - stripSlope)',
  Rmin: '(xD - yPinch) / (yPinch - xPinch)',
  ROverRmin: 'R / Rmin',
  Nmin: 'ln(xD / (1 - xD) * ((1 - xB) / xB)) / ln(alpha)',
} as const;

export const vapourFormula = (x: string) => `alpha * ${x} / (1 + (alpha - 1) * ${x})`;
export const liquidFormula = (y: string) => `${y} / (alpha - (alpha - 1) * ${y})`;
