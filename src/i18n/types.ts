interface Plural {
  one: string;
  other: string;
}

/** The dotted path of every message in a catalogue. */
export type KeysOf<Catalogue> = {
  [Key in keyof Catalogue & string]: Catalogue[Key] extends string | Plural
    ? Key
    : `${Key}.${KeysOf<Catalogue[Key]>}`;
}[keyof Catalogue & string];

/** The same messages in a language without plurals. */
export type Translation<Catalogue> = {
  [Key in keyof Catalogue]: Catalogue[Key] extends string | Plural
    ? string
    : Translation<Catalogue[Key]>;
};
