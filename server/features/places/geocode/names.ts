import { foldText } from '@meal-decider/core/common/text';

const MAX_PARTS = 6;
const MAX_WORDS = 10;
const HOUSE_NUMBER = /^\d+\p{L}?$/u;
const NOT_SPELLING = /[^\p{L}\p{M}\p{N},]/gu;

/** The keys of a comma-separated list of names. "St. Louis" and "st louis" share one. */
export function nameKeys(names: string): string[] {
  return foldText(names).replace(NOT_SPELLING, '').split(',');
}

export function nameKey(name: string): string {
  return nameKeys(name).join('');
}

/** One way to read what was typed: a name, and the town, state or country that follows it. */
export interface Reading {
  key: string;
  within: string[];
}

// Either form may be the stored one: "St. Louis", but "Saint Paul".
const ABBREVIATIONS = {
  saint: 'st',
  sankt: 'st',
  street: 'st',
  sainte: 'ste',
  fort: 'ft',
  mount: 'mt',
  road: 'rd',
  avenue: 'ave',
  boulevard: 'blvd',
  drive: 'dr',
  lane: 'ln',
  square: 'sq',
};
const SHORT_FORMS = new Map(Object.entries(ABBREVIATIONS));

/** A word written out. "St" is a street after a name, and a saint before one. */
function longForm(word: string, index: number, words: string[]): string {
  const before = words[index - 1] ?? '';
  if (word === 'st') return index > 0 && !HOUSE_NUMBER.test(before) ? 'street' : 'saint';
  return [...SHORT_FORMS].find(([, short]) => short === word)?.[0] ?? word;
}

const SPELLINGS: ((words: string[]) => string[])[] = [
  (words) => words,
  (words) => words.map(longForm),
  (words) => words.map((word) => SHORT_FORMS.get(word) ?? word),
];

const withoutHouseNumbers = (words: string[]): string[] =>
  words.filter((word) => !HOUSE_NUMBER.test(word));

/** Also without postcodes, and the stair's letter in "52 A". */
const withoutNumbers = (words: string[]): string[] =>
  words.filter(
    (word, index) => !/\d/.test(word) && !(word.length === 1 && /\d/.test(words[index - 1] ?? ''))
  );

const keysOf = (parts: string[][]): string[] =>
  parts.map((words) => withoutNumbers(words).join('')).filter(Boolean);

function readingsOfParts([head = [], ...tail]: string[][]): Reading[] {
  // A leading number may belong to the name ("5 de Mayo") or to the house.
  const names = [head, withoutHouseNumbers(head), withoutNumbers(head)];
  const [town = '', ...townWithin] = keysOf(tail);
  const splits = names.flatMap((words) =>
    words.map((_, moved) => [
      words.slice(0, words.length - moved),
      words.slice(words.length - moved),
    ])
  );
  return [
    ...splits.map(([name = [], where = []]) => ({
      key: name.join(''),
      within: keysOf([where, ...tail]),
    })),
    // The town may come first.
    ...splits.map(([where = [], name = []]) => ({
      key: name.join(''),
      within: keysOf([where, ...tail]),
    })),
    { key: town, within: [...keysOf([head]), ...townWithin] },
    // Either side of a comma may be unknown here: a county after it, or a street before it.
    ...names.map((words) => ({ key: words.join(''), within: [] })),
    { key: town, within: townWithin },
    { key: town, within: [] },
  ];
}

/**
 * The ways to read a typed area, the most literal first, each in all its spellings: "10 High St,
 * Leeds" ends up as "highst" and "highstreet" within "leeds". House numbers and postcodes are
 * dropped, since a street is the finest thing that is known.
 */
export function readingsOf(typed: string): Reading[][] {
  const parts = typed
    .split(',', MAX_PARTS)
    .map((part) => part.split(' ', MAX_WORDS).map(nameKey).filter(Boolean))
    .filter((words) => words.some((word) => /\p{L}/u.test(word)));
  const spelt = SPELLINGS.map((spell) => readingsOfParts(parts.map(spell)));
  const seen = new Set<string>();
  const isNew = (reading: Reading): boolean =>
    /\p{L}/u.test(reading.key) && seen.size < seen.add(JSON.stringify(reading)).size;
  return (spelt[0] ?? [])
    .map((_, index) => spelt.flatMap((readings) => readings[index] ?? []).filter(isNew))
    .filter((spellings) => spellings.length > 0);
}

/** Digits, with no word among them: "00100", "SW1A 1AA". */
export function isPostcode(typed: string): boolean {
  return /^[a-z\d -]+$/i.test(typed) && /\d/.test(typed) && !/[a-z]{3}/i.test(typed);
}
