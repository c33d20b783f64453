/** "30 min · Indian": the parts that are there, on one line. */
export function dotted(...parts: (string | 0 | false | null | undefined)[]): string {
  return parts.filter(Boolean).join(' · ');
}
