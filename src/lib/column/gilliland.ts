export interface GillilandEstimate {
  /** (R − Rmin) / (R + 1) */
  X: number;
  /** (N − Nmin) / (N + 1) */
  Y: number;
  stages: number;
}

/** Gilliland's correlation for equilibrium stages, in Molokanov's form. For R > Rmin. */
export function gillilandEstimate(R: number, Rmin: number, Nmin: number): GillilandEstimate {
  const X = (R - Rmin) / (R + 1);
  const rest = Math.exp(((1 + 54.4 * X) / (11 + 117.2 * X)) * ((X - 1) / Math.sqrt(X)));
  return { X, Y: 1 - rest, stages: (Nmin + 1 - rest) / rest };
}
