/** A table that also answers for a value that only a newer server knows. */
export function withFallback<Key extends string, Entry>(
  table: Record<Key, Entry>,
  fallback: (unknownKey: string) => NoInfer<Entry>,
): Record<Key, Entry> {
  return new Proxy(table, {
    get: (known, key) => (key in known || typeof key === 'symbol' ? known[key as Key] : fallback(key)),
  });
}
