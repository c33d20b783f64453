import pluralize from 'pluralize';

import { cleanLine } from '../common/text';
import { isCounted, isKnownFood } from './pantry';
import type { Ingredient } from './recipe';

pluralize.addIrregularRule('chilli', 'chillies');
pluralize.addIrregularRule('mango', 'mangoes');
pluralize.addUncountableRule(/^(anise|paper)$/);

const ASIDE = / ?\(+([^()]*)\)+/g;
const BREAK = /,(?!\d)| (?=to taste|to serve|to garnish)/i;
/** Words that describe a food and name none. */
const DESCRIPTION =
  /^(\p{L}+less|\p{L}+(?<!e)ed|small|medium|large|big|fresh|ripe|firm|soft|cold|warm|hot|lean|raw|dry|thick|thin|fine|whole|good|plain|sweet|frozen|very|red|white|green|yellow|black|brown|or|and)$/iu;
/** How notes for the cook begin, or what they hold. */
const NOTE =
  /^(at|about|approx|any|as|but|depending|each|for|from|if|in|like|more|no|not|or|plus|such|to|with|without|\d)(?!\p{L})|\b(\p{L}+(?<!e)ed|\p{L}{4,}ly|cut|torn|beaten|broken|ground|split|left|only|optional|temperature|juice|zest|off|on|cold|warm|hot|soft|fresh|frozen|whole)\b/iu;

const onlyDescribes = (text: string): boolean =>
  text.split(/[\s,]+/).every((word) => word === '' || DESCRIPTION.test(word));

/**
 * "butter (soft), plus extra" is "butter" on a grocery list; the rest is a note for the cook. In
 * doubt a part stays in the name, as in "salt, pepper", so that the list never lacks a food.
 */
export function splitName(text: string): { name: string; note: string } {
  const asides = [...text.matchAll(ASIDE)].map(([, aside = '']) => aside.replace(/^,/, ''));
  const parts = text.replace(ASIDE, '').split(BREAK).map(cleanLine).filter(Boolean);
  const noteAt = parts.findIndex(
    (part, index) =>
      NOTE.test(part) && !isKnownFood(part) && !onlyDescribes(parts.slice(0, index).join())
  );
  const notes = noteAt < 0 ? [] : parts.splice(noteAt);
  if (parts.length === 0) return { name: cleanLine(text), note: '' };
  return {
    name: parts.join(', '),
    note: [...notes, ...asides.map(cleanLine)].filter(Boolean).join(', '),
  };
}

const LAST_WORD = /[a-z]+$/i;

/** The same for "egg" and "Eggs". */
export function singularName(name: string): string {
  return cleanLine(name).toLowerCase().replace(LAST_WORD, pluralize.singular);
}

/** "2 tomatoes" and "1 bay leaf". A name that the table does not count is left as it was typed. */
export function nameFor({
  name,
  quantity,
  unit,
}: Pick<Ingredient, 'name' | 'quantity' | 'unit'>): string {
  if (!quantity || unit || !isCounted(name)) return name;
  return name.replace(LAST_WORD, (word) => pluralize(word, quantity > 1 ? 2 : 1));
}

/** It comes from the tap, so it is on no grocery list. */
export function isWater(name: string): boolean {
  return /^((ice|iced|cold|cool|warm|lukewarm|hot|boiling|boiled|tap)[ ,-]+)*water$/i.test(name);
}
