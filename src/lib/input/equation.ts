import { parseRatio } from './amount';
import { normaliseTyping, type TypedNumber } from './number';

export type TypedLine = { slope: TypedNumber; intercept: TypedNumber } | { x: TypedNumber };

/** x or y with what books hang on it: y′, xₙ, y_{m+1}, y(n+1). */
const DRESSED_Y = /y['′]?_?(?:[{(]?[nmij](?:\+1)?[})]?)?['′]?/g;
const DRESSED_X = /[*×·]?x['′]?_?(?:[{(][nmij](?:-1)?[})]|[nmij])?['′]?/g;

const NONE: TypedNumber = { value: 0, decimals: 0 };

/** The number in front of x, in 0.75x, −x, (2/3)x or 2x/3. */
function slopeOf(term: string): TypedNumber | null {
  if (/x[^/]/.test(term)) return null;
  return parseRatio(term.replace(/^([+-]?)x/, '$11').replace('x', ''));
}

/** A straight line as an exercise prints it: y = 0.723x + 0.263, y = 1 − x, or x = 0.5. */
export function parseLine(text: string): TypedLine | null {
  const plain = normaliseTyping(text)
    .toLowerCase()
    .replace(/(?<![\d.])\s+|\s+(?![\d.\s])/g, '')
    .replace(DRESSED_Y, 'y')
    .replace(DRESSED_X, 'x')
    .replace(/\(([\d.,/]+)\)/g, '$1');
  const [, left = 'y', right = ''] = /^(?:([xy])=)?([^=]+)$/.exec(plain) ?? [];
  if (left === 'x') {
    const x = parseRatio(right);
    return x && { x };
  }

  const terms = right.split(/(?=[+-])/);
  const withX = terms.filter((term) => term.includes('x')).map(slopeOf);
  const without = terms.filter((term) => !term.includes('x')).map(parseRatio);
  const [[slope = NONE], [intercept = NONE]] = [withX, without];
  return slope && intercept && withX.length <= 1 && without.length <= 1
    ? { slope, intercept }
    : null;
}
