import { excess, gap } from './precision';
import type { Balance, Spec } from './types';

export type Split = Pick<Balance, 'DF' | 'BF'>;

/** The lever rule: D/F = (zF − xB) / (xD − xB), and B/F = 1 − D/F. */
export function productSplit({ zF, xD, xB }: Pick<Spec, 'zF' | 'xD' | 'xB'>): Split {
  const below = gap(zF, xB);
  const above = gap(xD, zF);
  return { DF: below / (below + above), BF: above / (below + above) };
}

/** Flows per unit of feed under constant molar overflow. */
export function columnBalance({ q, R }: Pick<Spec, 'q' | 'R'>, { DF, BF }: Split): Balance {
  const LF = R * DF;
  const VF = (R + 1) * DF;
  return { DF, BF, LF, VF, LsF: excess(LF, -q), VsF: excess(VF, gap(1, q)) };
}
