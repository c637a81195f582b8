import {
  type Candidate,
  type Column,
  columnBalance,
  gillilandEstimate,
  MAX_STAGES,
} from '../column';
import { indexOfLeast } from '../plot/geometry';

/** A candidate with what it buys. The changes are against the candidate before it. */
export interface Tradeoff extends Candidate {
  VsF: number;
  vapourAdded: number | null;
  stagesSaved: number | null;
  gilliland: number | null;
  /** N(R + 1), the textbook stand-in for cost: height times vapour. */
  effort: number | null;
  isLeastEffort: boolean;
}

/** Right beside Rmin the correlation grows without bound, and says nothing. */
const MAX_ESTIMATE = 10 * MAX_STAGES;

const effortOf = ({ R, totalStages }: Candidate) => totalStages && totalStages * (R + 1);

export function tradeoffsOf(column: Column, candidates: readonly Candidate[]): Tradeoff[] {
  const vapourAt = (R: number) => columnBalance({ q: column.separation.q, R }, column.split).VsF;
  const best = indexOfLeast(candidates, (candidate) => effortOf(candidate) ?? Infinity);
  return candidates.map((candidate, i) => {
    const { R, totalStages } = candidate;
    const before = candidates[i - 1];
    const estimate = gillilandEstimate(R, column.Rmin, column.Nmin).stages;
    return {
      ...candidate,
      VsF: vapourAt(R),
      vapourAdded: before ? vapourAt(R) - vapourAt(before.R) : null,
      stagesSaved: before?.totalStages && totalStages ? before.totalStages - totalStages : null,
      gilliland: totalStages && estimate < MAX_ESTIMATE ? estimate : null,
      effort: effortOf(candidate),
      isLeastEffort: i === best,
    };
  });
}
