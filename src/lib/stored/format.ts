import * as v from 'valibot';

/** Stands in everything stored and in every backup. See docs/storage.md before changing it. */
export const FORMAT_VERSION = 1;

export interface Decoded<T> {
  value: T;
  /** The records that could not be read. */
  rejected: unknown[];
}

export interface Format<T> {
  empty: T;
  /** Null when nothing of the data can be read. */
  decode(data: unknown): Decoded<T> | null;
}

/** One value, which is read whole or not at all. */
export function valueFormat<T>(schema: v.GenericSchema<unknown, T>, empty: T): Format<T> {
  return {
    empty,
    decode(data) {
      const parsed = v.safeParse(schema, data);
      return parsed.success ? { value: parsed.output, rejected: [] } : null;
    },
  };
}

export function sortRecords<T>(schema: v.GenericSchema<T>, records: unknown[]): Decoded<T[]> {
  const sorted: Decoded<T[]> = { value: [], rejected: [] };
  for (const record of records) {
    if (v.is(schema, record)) sorted.value.push(record);
    else sorted.rejected.push(record);
  }
  return sorted;
}

/** A list in which one bad record does not hide the others. */
export function listFormat<T>(schema: v.GenericSchema<T>): Format<T[]> {
  return { empty: [], decode: (data) => (Array.isArray(data) ? sortRecords(schema, data) : null) };
}

/** A string of JSON whose content fits `schema`. */
export function json<Schema extends v.GenericSchema>(schema: Schema) {
  return v.pipe(v.string(), v.parseJson(), schema);
}
