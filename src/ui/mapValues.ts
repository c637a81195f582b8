export function mapValues<Source extends object, Value>(
  source: Source,
  map: (value: Source[keyof Source]) => Value
): Record<keyof Source, Value> {
  const entries = Object.entries(source).map(([key, value]) => [key, map(value)]);
  return Object.fromEntries(entries);
}
