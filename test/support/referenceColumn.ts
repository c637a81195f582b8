/**
 * The textbook formulas, read literally, in 80-digit fixed point. It shares no code and no
 * rearrangement with the engine, so it can judge the engine's rounding.
 */
const ONE = 10n ** 80n;
const TINY = 10n ** 30n;
const big = (value) => BigInt(Math.round(value * 1e6)) * 10n ** 74n;
const mul = (a, b) => (a * b) / ONE;
const div = (a, b) => (a * ONE) / b;
const small = (value) => Number(value) / 1e80;

export function referenceColumn(spec) {
  const [alpha, zF, xD, xB, q, R] = ['alpha', 'zF', 'xD', 'xB', 'q', 'R'].map((k) => big(spec[k]));
  const curve = (x) => div(mul(alpha, x), ONE + mul(alpha - ONE, x));

  let [low, high] = [0n, ONE];
  while (high - low > 1n) {
    const x = (low + high) / 2n;
    if (mul(q, x) + mul(ONE - q, curve(x)) < zF) low = x;
    else high = x;
  }
  const DF = div(zF - xB, xD - xB);
  const bounds = [div(xD - curve(low), curve(low) - low), div(ONE - q, DF) - ONE];
  const largest = bounds.reduce((a, b) => (a > b ? a : b));
  const minimum = largest < TINY ? 0n : largest;
  const Rmin = small(minimum);
  const band = minimum / 1_000_000n + TINY;

  if (mul(R + ONE, DF) - (ONE - q) < TINY || R < minimum - band) {
    return { status: 'insufficient', Rmin };
  }
  if (R <= minimum + band) return { status: 'pinch', Rmin };

  const rect = (x) => div(mul(R, x) + xD, R + ONE);
  const xInt = div(mul(zF, R + ONE) + mul(q - ONE, xD), R + q);
  const strip = (x) => xB + mul(div(rect(xInt) - xB, xInt - xB), x - xB);
  const stages = [];
  let [y, above, feedStage] = [xD, xD, 0];
  for (let n = 1; n <= 200; n++) {
    const x = div(y, alpha - mul(alpha - ONE, y));
    stages.push({ x: small(x) });
    if (!feedStage && x <= xInt + TINY) feedStage = n;
    if (x <= xB + TINY) {
      const totalStages = n - 1 + small(div(above - xB, above - x));
      return { status: 'feasible', Rmin, stages, feedStage, totalStages };
    }
    [y, above] = [feedStage ? strip(x) : rect(x), x];
  }
  return { status: 'pinch', Rmin };
}
