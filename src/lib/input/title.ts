import { message } from '../text/message';
import type { Reading } from './number';

const MAX_TITLE = 60;

/** Counted in code points, so 60 emoji fit. Tabs and line breaks become spaces. */
export function readTitle(text: string): Reading<string> {
  const title = text.replace(/\r\n|[\t-\r\u0085\u2028\u2029]/g, ' ').trim();
  const { length } = [...title];
  if (length === 0) return { error: message('input.titleEmpty') };
  if (length > MAX_TITLE) return { error: message('input.titleLong', { max: MAX_TITLE, length }) };
  return { value: title };
}
