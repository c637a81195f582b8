/** A matcher for `expected`, or each number inside it, to a relative tolerance. */
export function near(expected, within = 1e-9) {
  if (typeof expected === 'number') {
    const allowed = within * (Math.abs(expected) || 1);
    return expect.closeTo(expected, -Math.log10(2 * allowed));
  }
  if (Array.isArray(expected)) return expected.map((item) => near(item, within));
  if (expected === null || typeof expected !== 'object') return expected;
  return Object.fromEntries(Object.entries(expected).map(([key, v]) => [key, near(v, within)]));
}
