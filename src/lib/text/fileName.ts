/** Four bytes each, with the prefix and the ending, stay under a file system's 255. */
const MAX_CHARACTERS = 48;

/** A file name that keeps a user's words, less the characters that file systems and URLs refuse. */
export function fileName(words: string, ending: string): string {
  const safe = words.replace(/[\\/:*?"<>|%#[\]\0-\x1f\u202a-\u202e\u2066-\u2069]/g, '_');
  return `traystep-${[...safe].slice(0, MAX_CHARACTERS).join('')}${ending}`;
}
