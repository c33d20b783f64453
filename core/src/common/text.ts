import { splitGraphemes } from 'unicode-segmenter/grapheme';

import * as z from '../z';

// Controls, lone surrogates, direction overrides and zero-width spaces: invisible, and able to
// break a database or disguise a name. Joiners stay, since emoji and Persian need them.
const UNWANTED = /[\0-\x08\x0e-\x1f\x7f-\x9f\u200b\u202a-\u202e\u2066-\u2069\ufeff\ud800-\udfff]/gu;
const ACCENTS = /[\u0300-\u036f]/g;
const UNACCENTED: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  đ: 'd',
  ł: 'l',
  ı: 'i',
  '’': "'",
};
// A family emoji takes 11 UTF-16 units; much more per character is a pile of combining marks.
const MAX_UNITS_PER_CHARACTER = 16;

/** Typed text as one line: composed, with single spaces and nothing invisible. */
export function cleanLine(text: string): string {
  return text.replace(UNWANTED, '').normalize('NFC').replace(/\s+/g, ' ').trim();
}

/** Like `cleanLine`, but keeps line breaks, with at most one empty line in a row. */
export function cleanParagraphs(text: string): string {
  return text
    .split(/\r\n?|\n/)
    .map(cleanLine)
    .join('\n')
    .replace(/\n{3,}/g, '\n\n')
    .trim();
}

/** The form in which text is compared and searched: no case, accents or stray spaces. */
export function foldText(text: string): string {
  return cleanLine(text)
    .normalize('NFKD')
    .replace(ACCENTS, '')
    .toLowerCase()
    .replace(/[ßæœøđłı’]/g, (letter) => UNACCENTED[letter] ?? letter);
}

/** Characters as a reader counts them: a flag or an accented letter is one. */
export function characters(text: string): string[] {
  return [...splitGraphemes(text)];
}

export function fitsIn(text: string, maxCharacters: number): boolean {
  if (text.length <= maxCharacters) return true;
  if (text.length > maxCharacters * MAX_UNITS_PER_CHARACTER) return false;
  return characters(text).length <= maxCharacters;
}

/** Cuts between characters, never inside one, and marks the cut with an ellipsis. */
export function shorten(text: string, maxCharacters: number): string {
  if (fitsIn(text, maxCharacters)) return text;
  const head = characters(text.slice(0, maxCharacters * MAX_UNITS_PER_CHARACTER));
  const kept = head.slice(0, Math.min(maxCharacters, head.length) - 1);
  return `${kept.join('').trimEnd()}…`;
}

interface TextRule {
  /** Names the field in messages, with its article: "a name". */
  what: string;
  max: number;
  mayBeEmpty?: boolean;
  multiline?: boolean;
}

/** The schema of any text that a person types. */
export function typedText({ what, max, mayBeEmpty, multiline }: TextRule): z.ZodMiniString<string> {
  return z.string(`Enter ${what}.`).check(
    z.overwrite(multiline ? cleanParagraphs : cleanLine),
    z.minLength(mayBeEmpty ? 0 : 1, `Enter ${what}.`),
    z.refine((text) => fitsIn(text, max), `Use at most ${max} characters for ${what}.`)
  );
}
