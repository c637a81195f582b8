/** The dotted path of every message in a catalogue. */
export type KeysOf<Catalogue> = {
  [Key in keyof Catalogue & string]: Catalogue[Key] extends string
    ? Key
    : `${Key}.${KeysOf<Catalogue[Key]>}`;
}[keyof Catalogue & string];
