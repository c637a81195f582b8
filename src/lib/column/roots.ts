const MAX_ITERATIONS = 200;

/**
 * The zero of `f` between `low` and `high`, where its signs differ, to full precision. This is the
 * Illinois form of false position. Where rounding hides the change of sign, the nearer end is it.
 */
export function findRoot(f: (x: number) => number, low: number, high: number): number {
  let kept = low;
  let fKept = f(low);
  let latest = high;
  let fLatest = f(high);
  if (Math.sign(fKept) * Math.sign(fLatest) >= 0) {
    return Math.abs(fKept) < Math.abs(fLatest) ? low : high;
  }
  for (let i = 0; i < MAX_ITERATIONS; i++) {
    const x = (kept * fLatest - latest * fKept) / (fLatest - fKept);
    const fx = f(x);
    if (fx === 0 || Math.abs(x - latest) <= 2 * Number.EPSILON * Math.abs(x)) return x;
    if (fx < 0 === fLatest < 0) {
      fKept /= 2;
    } else {
      kept = latest;
      fKept = fLatest;
    }
    latest = x;
    fLatest = fx;
  }
  return latest;
}

/** Every zero of `f`, which must be monotone between neighbours of the rising list `breaks`. */
export function findRoots(f: (x: number) => number, breaks: readonly number[]): number[] {
  const roots: number[] = [];
  let left = 0;
  let leftSign = 0;
  for (const right of breaks) {
    const sign = Math.sign(f(right));
    if (sign === 0) roots.push(right);
    else if (sign === -leftSign) roots.push(findRoot(f, left, right));
    left = right;
    leftSign = sign;
  }
  return roots;
}
