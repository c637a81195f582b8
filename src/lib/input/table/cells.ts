import { normaliseTyping, parseDecimal } from '../number';

export type Role = 'x' | 'y' | 't';

const letter = (name: string) => new RegExp(`(?<![a-z])${name}[a-z]?(?![a-z])`);

/** A symbol outranks a word, and a title or a pressure names no variable. */
const ROLE_PATTERNS: [Role | null, RegExp][] = [
  [null, /x\W{0,3}y(?![a-z])|y\W{0,3}x(?![a-z])|press|kpa|mmhg|压/],
  ['x', letter('x')],
  ['y', letter('y')],
  ['t', /(?<![a-z])t[bc]?(?![a-z])|temp|°|温|沸点|泡点/],
  ['x', /liq|液/],
  ['y', /vap|gas|[气汽]/],
];

export function roleOf(label: string): Role | null {
  // A capital after the symbol starts its subscript, as in xEtOH.
  const text = label.replace(/\b([xy])(?=[A-Z])/g, '$1 ').toLowerCase();
  return ROLE_PATTERNS.find(([, pattern]) => pattern.test(text))?.[0] ?? null;
}

export interface NumberCell {
  value: number;
  hasPercentSign: boolean;
}

export interface TextLine {
  /** Counted from 1, as in the pasted text. */
  row: number;
  text: string;
  numbers: NumberCell[];
  /** For each cell, whether it is a number. */
  pattern: boolean[];
  /** The words before the first number. */
  label: string;
  hasWords: boolean;
  /** A cell that was meant as a number and is not one. */
  broken?: string;
}

const SEPARATORS = [/\t/, /[;|、]/, /\s*[,;]\s+|\s+,?/, /,/];
const QUOTED = /"([^"]*)"/g;
/** Stands in for a comma between quotes while the line is split. */
const KEPT_COMMA = '\0';

function split(text: string, separator: RegExp): string[] {
  return text
    .replace(QUOTED, (_, inside: string) => inside.replaceAll(',', KEPT_COMMA))
    .split(separator)
    .flatMap((cell) => cell.split(/[:=]/))
    .map((cell) => cell.replaceAll(KEPT_COMMA, ',').trim())
    .filter(Boolean);
}

function numberIn(cell: string): NumberCell | null {
  const [, digits = '', exponent = '0', sign] =
    /^[('[]?(.*?)(?:e([+-]?\d+))?(%)?[)\]]?,*$/i.exec(cell) ?? [];
  const number = parseDecimal(digits);
  const value = number && (exponent === '0' ? number.value : Number(`${number.value}e${exponent}`));
  return value === null || !Number.isFinite(value) ? null : { value, hasPercentSign: !!sign };
}

/** A mistyped number, or what a spreadsheet leaves in place of one. */
const MEANT_AS_NUMBER = /^\d|\d[.,]|[.,]\d|^(nan|n\/a|null|-?inf(inity)?|#[a-z\d/]+[!?a]|\?+)$/i;

function lineFrom(row: number, text: string, cells: string[]): TextLine {
  const read = cells.map(numberIn);
  const others = cells.filter((_, i) => !read[i]);
  const words = others.filter((cell) => !MEANT_AS_NUMBER.test(cell) || roleOf(cell));
  const first = read.findIndex(Boolean);
  return {
    row,
    text,
    numbers: read.filter((number) => number !== null),
    pattern: read.map(Boolean),
    label: cells.slice(0, first < 0 ? undefined : first).join(' '),
    hasWords: words.length > 0,
    broken: others.find((cell) => !words.includes(cell)),
  };
}

/** Each line that has anything on it, split by whichever separator finds the most numbers. */
export function linesOf(rows: readonly string[]): TextLine[] {
  const score = ({ numbers, broken }: TextLine) => numbers.length - (broken ? 1.5 : 0);
  return rows.flatMap((typed, i) => {
    const text = normaliseTyping(typed).replace(/(\d) +%/g, '$1%');
    if (!/[\p{L}\d]/u.test(text)) return [];
    // Beside a tab or a semicolon, a comma is a decimal mark.
    const separators = /[\t;|、]/.test(text) ? SEPARATORS.slice(0, -1) : SEPARATORS.slice(2);
    return separators
      .filter((separator, at) => at === 0 || separator.test(text))
      .map((separator) => lineFrom(i + 1, text, split(text, separator)))
      .reduce((best, line) =>
        score(line) > score(best) && (best.broken || best.numbers.length < 2) ? line : best
      );
  });
}

function headerSplits(text: string): string[][] {
  return [...SEPARATORS, /\s{2,}/, /,?\s+(?=[xyt](?![a-z]))/i].map((separator) =>
    split(text, separator)
  );
}

/** Whether a line is a header that names both x and y. */
export function namesBoth(text: string): boolean {
  return headerSplits(text).some((cells) =>
    ['x', 'y'].every((role) => cells.some((cell) => roleOf(cell) === role))
  );
}

/** The label that a header line gives each number of a line below it, if the two line up. */
export function labelsOver(header: string, { pattern, numbers }: TextLine): string[] | undefined {
  return headerSplits(header)
    .map((cells) => (cells.length === pattern.length ? cells.filter((_, i) => pattern[i]) : cells))
    .find((cells) => cells.length === numbers.length && cells.some(roleOf));
}
