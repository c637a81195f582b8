import { plain } from './notation';

const folded = (text: string) => plain(text).normalize('NFKC').toLowerCase();

/** A test for text that holds every word of the query, in any case or width. */
export function matcherFor(query: string): (text: string) => boolean {
  const words = folded(query).split(/\s+/).filter(Boolean);
  return (text) => words.every((word) => folded(text).includes(word));
}
