/** A phone has all of its code already. */
export function loadLate<Code>(load: () => Promise<Code>): Promise<Code> {
  return load();
}
