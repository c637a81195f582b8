import { evaluate } from '@/lib/working/expression';

/** The symbols of the steps whose formula, with its own terms, does not give the result shown. */
export function falseSteps(entries) {
  const isFalse = ({ formula, terms, result }) => {
    const values = Object.fromEntries(
      Object.entries(terms).map(([name, term]) => [name, term.value])
    );
    return !(
      Math.abs(evaluate(formula, values) - result.value) <=
      1e-7 * Math.max(1, Math.abs(result.value))
    );
  };
  return entries
    .filter((entry) => entry.kind === 'step' && isFalse(entry))
    .map(({ result }) => result.symbol);
}
