export function mapValues<Source extends object, Value>(
  source: Source,
  map: (value: Source[keyof Source], key: keyof Source) => Value
): Record<keyof Source, Value> {
  const entries = Object.entries(source).map(([key, value]) => [
    key,
    map(value, key as keyof Source),
  ]);
  return Object.fromEntries(entries);
}
