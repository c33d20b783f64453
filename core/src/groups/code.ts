import { drawIndex, type FillRandom } from '../common/random';
import { cleanLine } from '../common/text';

export const CODE_LENGTH = 6;
/** No 0, O, Q, 1, I or L, and only one of each pair in `LOOK_ALIKES`. */
export const CODE_ALPHABET = '23456789ACDEFHJKMNPRTVWXY';

const LOOK_ALIKES: Record<string, string> = { B: '8', G: '6', S: '5', U: 'V', Z: '2' };
const SEPARATORS = /[\s._\u2010-\u2015\u2212-]/g;
const WHOLE_CODE = new RegExp(`^[0-9A-Z]{${CODE_LENGTH}}$`);
const INVITE_LINK = /\/join\/([0-9a-z-]+)/i;
// No code holds an O, so the word "code" is never part of one.
const NAMED_CODE = /code(?:\s+is\b)?[\s:=#"“‘']*([^"”’'),!]*)/i;

export function drawCode(fill: FillRandom): string {
  return Array.from({ length: CODE_LENGTH }, () =>
    CODE_ALPHABET.charAt(drawIndex(CODE_ALPHABET.length, fill))
  ).join('');
}

/** All or part of a code as it is stored, from what was typed, or from a pasted invitation. */
export function tidyCode(text: string): string {
  return cleanLine(INVITE_LINK.exec(text)?.[1] ?? NAMED_CODE.exec(text)?.[1] ?? text)
    .normalize('NFKC')
    .replace(SEPARATORS, '')
    .toUpperCase()
    .replace(/[BGSUZ]/g, (letter) => LOOK_ALIKES[letter] ?? letter);
}

/**
 * What a code field holds after an edit. A whole code that is pasted in replaces what was there,
 * and so does anything that is added to a full field.
 */
export function editedCode(before: string, after: string): string {
  for (let caret = before.length; caret >= 0 && after.length > before.length; caret -= 1) {
    const tail = before.slice(caret);
    if (!after.startsWith(before.slice(0, caret)) || !after.endsWith(tail)) continue;
    const pasted = readCode(after.slice(caret, after.length - tail.length));
    if (pasted) return pasted;
  }
  const isRetyped = before.length === CODE_LENGTH && after.startsWith(before);
  const added = isRetyped ? tidyCode(after.slice(CODE_LENGTH)) : '';
  return (added || tidyCode(after)).replace(/[^0-9A-Z]/g, '');
}

/** The whole code in typed or pasted text, if it holds one. */
export function readCode(text: string): string | null {
  const code = tidyCode(text);
  return WHOLE_CODE.test(code) ? code : null;
}

/** In two halves, which are easier to read out: "K7M 4PX". */
export function spacedCode(code: string): string {
  return `${code.slice(0, CODE_LENGTH / 2)} ${code.slice(CODE_LENGTH / 2)}`;
}
