import { colors } from './tokens';

/** The same text always gets the same colour of a palette. */
export function colorFor(text: string, palette: readonly string[]): string {
  let hash = 0;
  for (const character of text) hash = (hash * 31 + (character.codePointAt(0) ?? 0)) % 65_521;
  return palette[hash % palette.length] ?? colors.muted;
}
