const MAX_KEYS = 500;

/**
 * Turns the look-ups of one turn of the event loop into one query. Nothing is cached: the query
 * starts after each caller asked, so it sees every write that had committed by then.
 */
export function batchReads<Value>(
  read: (keys: string[]) => Promise<Map<string, Value>>
): (key: string) => Promise<Value | undefined> {
  let open: { keys: Set<string>; found: Promise<Map<string, Value>> } | undefined;

  return async (key) => {
    if (!open || open.keys.size === MAX_KEYS) {
      const keys = new Set<string>();
      const found = new Promise((resolve) => setImmediate(resolve)).then(() => {
        if (open?.keys === keys) open = undefined;
        return read([...keys]);
      });
      open = { keys, found };
    }
    open.keys.add(key);
    return (await open.found).get(key);
  };
}
