/**
 * Subscripts. Our own strings write them as `x_D` or `x_{n+1}`. `notation` fences them with two
 * invisible characters, which the text components draw small and low. Users' text never passes
 * through it, so an underscore in a title stays an underscore.
 */
const OPEN = '\u2063';
const CLOSE = '\u2064';

const WRITTEN = /_(?:(%\{\w+\}|[A-Za-z0-9]+)|\{([^}]*)\})/g;
const FENCED = new RegExp(`${OPEN}([^${OPEN}${CLOSE}]*)${CLOSE}`, 'g');

export function notation(source: string): string {
  return source.replace(WRITTEN, `${OPEN}$1$2${CLOSE}`);
}

/** For the clipboard and screen readers: x with the subscript D becomes "xD". */
export function plain(text: string): string {
  return text.replace(FENCED, '$1');
}

export interface Run {
  text: string;
  isSubscript: boolean;
}

export function runsOf(text: string): Run[] {
  return text
    .split(FENCED)
    .map((part, i) => ({ text: part, isSubscript: i % 2 === 1 }))
    .filter((run) => run.text !== '');
}
