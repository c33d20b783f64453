import { cleanLine } from '../common/text';
import { explainBadAmount, formatAmount, parseAmount } from './amounts';
import { splitName } from './ingredient-name';
import type { Ingredient } from './recipe';
import { normaliseUnit, UNIT_SPELLINGS } from './units';

const MAX_LINE_LENGTH = 400;
const VULGAR = '[¼-¾⅐-⅞]';
const NUMBER = String.raw`(?:\d+ ?${VULGAR}|${VULGAR}|(?:\d+[ -])?\d+[/⁄]\d+|\d{1,3}(?: 000)+|\d*[.,]\d+|\d+)`;
const SPELLINGS = [...UNIT_SPELLINGS.keys()].sort((a, b) => b.length - a.length).join('|');
const UNIT = String.raw`(?:${SPELLINGS.replace(/ /g, '\\.? ')}|t)\.?(?=$|[\s\d,/()])`;
const MEASURE = String.raw`${NUMBER}(?:[-–]${NUMBER})?[- ]{0,2}(?:${UNIT}|in\b)`;

const atStart = (pattern: string): RegExp => new RegExp(`^(?:${pattern}) ?`, 'i');
const FILLER = atStart(String.raw`[•*▢] ?|[-–] |(?:about|approx\.?|approximately) |~`);
const WORD_AMOUNT = atStart(`(?:(half)(?: an?)?|an?|one) (?!few |little |couple |bit )`);
const AMOUNT = atStart(
  `(?!00)(${NUMBER})(?:(?: ?[-–] ?| to | or )(${NUMBER}))?(?![\\d%]|-[a-z]| (?:spice|up)\\b)`
);
const PACK_SIZE = atStart(String.raw`[x×] ?(${MEASURE})|\((${MEASURE})\)|(${MEASURE})`);
const SIZED_UNIT = atStart(
  `(?:(small|medium|large|big|heaped|heaping|level|generous|good|scant) )?(${UNIT})`
);
const OUNCES = atStart(`(${NUMBER}) ?oz\\b`);
/** The same amount again in other units: "/3½oz", "(2 tablespoons)". It would not scale. */
const RESTATED = atStart(String.raw`(?:/ ?${MEASURE}(?: ?${MEASURE})? ?)+|\(${MEASURE}\)`);
const EXTRA = atStart(String.raw`(?:plus|\+) ${MEASURE}`);
const TRAILING_UNIT = /^(.*(?:garlic|celery|thyme|rosemary)) (cloves?|sticks?|stalks?|sprigs?)$/i;
const MEANS_ONE = /^(pinch|handful|dash|splash|knob|bunch|sprig|slice|piece)$/;
const SMALL_UNITS = ['mg', 'g', 'ml'];

export class UnreadableLine extends Error {}

/** Walks along a line, taking what matches at the front. */
function scannerOf(line: string): { take(pattern: RegExp): string[] | null; rest(): string } {
  let rest = line;
  return {
    take(pattern) {
      const match = pattern.exec(rest);
      if (match) rest = rest.slice(match[0].length);
      return match;
    },
    rest: () => rest,
  };
}

/** The unit settles what a typed amount cannot: "1,500 g" is thousands and "1,500 kg" is not. */
function quantityOf(number: string, unit: string | null): number {
  const quantity = parseAmount(number);
  if (quantity !== null) return quantity;
  if (!unit || !/^\d+[.,]\d+$/.test(number)) throw new UnreadableLine(explainBadAmount(number));
  return Number(number.replace(/[.,]/, SMALL_UNITS.includes(unit) ? '' : '.'));
}

/**
 * Reads a line as recipes print it: "100g/3½oz butter, softened". A range gives its upper end, so
 * that the grocery list has enough. A heading or an empty line gives null.
 */
export function readIngredientLine(printed: string): Omit<Ingredient, 'aisle'> | null {
  const line = cleanLine(printed);
  if (line.length > MAX_LINE_LENGTH) {
    throw new UnreadableLine(`It is longer than ${MAX_LINE_LENGTH} characters.`);
  }
  if (/^\D*:$|^$/.test(line)) return null;

  const { take, rest } = scannerOf(line);
  take(FILLER);
  const [, least, most] = take(AMOUNT) ?? [];
  const word = least ? null : take(WORD_AMOUNT);
  const pack = least || word ? take(PACK_SIZE)?.slice(1).find(Boolean) : undefined;
  if (pack) take(RESTATED);
  const beforeUnit = rest();
  const [, size, spelling] = take(SIZED_UNIT) ?? [];
  let unit = normaliseUnit(spelling);
  const number = most ?? least;
  let quantity = number ? quantityOf(number, unit) : word && (word[1] ? 0.5 : 1);
  const [, ounces] = (unit === 'lb' && take(OUNCES)) || [];
  if (quantity && ounces) quantity += quantityOf(ounces, 'oz') / 16;
  if (unit) take(RESTATED);
  const [extra] = take(EXTRA) ?? [];
  take(/^of /i);

  let { name, note: preparation } = splitName(rest());
  // In "4 cloves" and "leaf gelatine" what looked like a unit is part of the name.
  if (!name || (unit && !quantity && !MEANS_ONE.test(unit))) {
    ({ name, note: preparation } = splitName(beforeUnit));
    unit = null;
  }
  const [, food, countedAs] = (quantity && !unit && TRAILING_UNIT.exec(name)) || [];
  if (food) [name, unit] = [food, normaliseUnit(countedAs)];
  if (!name) return { name: line, quantity: null, unit: null };

  const range =
    least &&
    most &&
    `${formatAmount(quantityOf(least, unit))}–${formatAmount(quantity, unit)} as written`;
  const note = [
    !food && unit && size,
    pack && `${pack.replace(/-\s*/, ' ')} each`,
    extra,
    preparation,
    range,
  ]
    .map((part) => cleanLine(part || ''))
    .filter(Boolean)
    .join(', ');
  return { name, quantity: quantity || null, unit, ...(note && { note }) };
}
