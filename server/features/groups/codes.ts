import { CODE_LENGTH, drawCode } from '@meal-decider/core/groups/code';
import { randomFillSync } from 'node:crypto';
import { englishDataset, parseRawPattern, RegExpMatcher } from 'obscenity';

/** How the characters of a code can be read. */
const READ_AS: Record<string, string> = {
  2: 'z',
  3: 'e',
  4: 'a',
  5: 's',
  6: 'g',
  7: 't',
  8: 'b',
  9: 'g',
};
/** What the word list leaves out: initials, and words with their vowels dropped. */
const SHORT_FORMS = ['kkk', 'kys', 'fck', 'fkn', 'cnt', 'ngr', 'nggr', 'jap', 'wtf', 'xxx'];
const SHORTEST_WORD = 3;

const matcher = new RegExpMatcher({
  blacklistedTerms: [
    ...englishDataset.build().blacklistedTerms,
    ...SHORT_FORMS.map((word, index) => ({ id: -1 - index, pattern: parseRawPattern(word) })),
  ],
});

export function isOffensive(code: string): boolean {
  const read = code.toLowerCase().replace(/\d/g, (digit) => READ_AS[digit] ?? digit);
  // The list matches some words only when they stand alone, so each part is set on its own.
  const parts: string[] = [];
  for (let from = 0; from < CODE_LENGTH; from += 1) {
    for (let to = from + SHORTEST_WORD; to <= CODE_LENGTH; to += 1)
      parts.push(read.slice(from, to));
  }
  const text = parts.join(' ');
  return matcher.hasMatch(`${text} ${text.replaceAll('v', 'u')}`);
}

export function drawDecentCode(): string {
  for (;;) {
    const code = drawCode(randomFillSync);
    if (!isOffensive(code)) return code;
  }
}
