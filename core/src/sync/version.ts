/** One state of a record. Null data is a deletion marker. */
export interface Version {
  /** Milliseconds since 1970, on the server's clock. */
  updatedAt: number;
  data: unknown;
}

export function versionOf({ updatedAt, data }: { updatedAt: string; data: unknown }): Version {
  return { updatedAt: Date.parse(updatedAt), data };
}

/** JSON with sorted keys, so that equal data is equal text on every device. */
function canonicalJson(data: unknown): string {
  return JSON.stringify(data, (_key, value: unknown) =>
    value === null || typeof value !== 'object' || Array.isArray(value)
      ? value
      : Object.fromEntries(Object.entries(value).sort(([a], [b]) => (a < b ? -1 : 1)))
  );
}

export function sameData(a: unknown, b: unknown): boolean {
  return canonicalJson(a) === canonicalJson(b);
}

/**
 * Positive if `a` wins, negative if `b` does, and 0 if they are the same. The later one wins; in a
 * tie a deletion does, and after that the greater JSON text.
 */
export function compareVersions(a: Version, b: Version): number {
  if (a.updatedAt !== b.updatedAt) return a.updatedAt - b.updatedAt;
  if (a.data === null || b.data === null) return Number(a.data === null) - Number(b.data === null);
  const [first, second] = [canonicalJson(a.data), canonicalJson(b.data)];
  return Number(first > second) - Number(first < second);
}
