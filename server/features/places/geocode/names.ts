import { foldText } from '@meal-decider/core/common/text';

const MAX_WORDS = 10;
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

/**
 * The ways to read a typed area, the most literal first: "10 High Street, Leeds" ends up as
 * "highstreet" within "leeds". House numbers and postcodes are dropped, since a street is the
 * finest thing that is known.
 */
export function readingsOf(typed: string): Reading[] {
  const [head = [], ...tail] = typed
    .split(',')
    .map((part) => part.split(' ', MAX_WORDS).map(nameKey).filter(Boolean))
    .filter((words) => words.some((word) => /\p{L}/u.test(word)));
  const withoutNumbers = (words: string[]): string[] =>
    words.filter((word) => !/^\d+\p{L}?$/u.test(word));
  const keysOf = (parts: string[][]): string[] =>
    parts.map((words) => withoutNumbers(words).join('')).filter(Boolean);

  // A leading number may belong to the name ("5 de Mayo") or to the house.
  const spellings = [head, withoutNumbers(head)];
  const readings = spellings.flatMap((words) =>
    words.map((_, dropped) => ({
      key: words.slice(0, words.length - dropped).join(''),
      within: keysOf([words.slice(words.length - dropped), ...tail]),
    }))
  );
  // Either side of a comma may be unknown here: a county after it, or a street before it.
  const [town, ...townWithin] = keysOf(tail);
  readings.push(...spellings.map((words) => ({ key: words.join(''), within: [] })));
  if (town) readings.push({ key: town, within: townWithin }, { key: town, within: [] });
  const distinct = new Map(readings.map((reading) => [JSON.stringify(reading), reading]));
  return [...distinct.values()].filter(({ key }) => /\p{L}/u.test(key));
}
