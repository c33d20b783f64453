import { cleanLine } from '../common/text';
import { explainBadAmount, formatAmount, parseAmount } from './amounts';
import { splitName } from './ingredient-name';
import type { Ingredient } from './recipe';
import { normaliseUnit, UNIT_SPELLINGS } from './units';

const MAX_LINE_LENGTH = 400;
const VULGAR = '[¼-¾⅐-⅞]';
const NUMBER = String.raw`(?:\d+ ?${VULGAR}|${VULGAR}|(?:\d+[ -])?\d+[/⁄]\d+|\d{1,3}(?: 000)+|\d*[.,]\d+|\d+)`;
const SPELLINGS = [...UNIT_SPELLINGS.keys()].sort((a, b) => b.length - a.length).join('|');
// The "c." of "c. à soupe" and its kin is a spoon, not a cup.
const FOREIGN_SPOON = String.raw`c[. ]+(?:à|[acs]\b|de |sop|soup|caf|th[ée])`;
const UNIT = String.raw`(?!${FOREIGN_SPOON})(?:${SPELLINGS.replace(/ /g, '\\.? ')}|t)\.?(?=$|[\s\d,/()–-])`;
const MEASURE = String.raw`${NUMBER}(?:[-–]${NUMBER})?[- ]{0,2}(?:${UNIT}|in\b)`;

const atStart = (pattern: string): RegExp => new RegExp(`^(?:${pattern}) ?`, 'i');
const FILLER = atStart(String.raw`[•*▢] ?|[-–] |(?:about|approx\.?|approximately) |~`);
const SIZE = '(small|medium|large|big|heaped|heaping|level|rounded|generous|good|scant)';
const SIZED_AMOUNT = atStart(`(?:an? )?${SIZE} (?=${NUMBER})`);
const PART_OF = atStart(
  String.raw`(?:the )?((?:\w+ ){0,2}(?:juice|zest|rind)(?: and \w+)?) (?:of|from) `
);
/** What follows a number that is part of a name: "7 grain bread", but not "2 cheese slices". */
const NAMED_BY_NUMBER = String.raw` (?:spice|up)\b| (?:grain|cheese|bean|seed|berry|layer|minute) \w*[a-rt-z]\b`;
const WORD_AMOUNT = atStart(
  `(?:(half)(?: of)?(?: an?)?|an?) (?!few |little |couple |bit |and |& |'?n'? |fat |skim|cream)`
);
const AMOUNT = atStart(
  `(?!00)(${NUMBER})(?:(?: ?[-–] ?| to | or )(${NUMBER}))?(?![\\d%]|-[a-z]|${NAMED_BY_NUMBER})`
);
const DOZEN = atStart(String.raw`doz(?:en|\.)? `);
const UPPER_END = atStart(`(?:[-–] ?|to )(${NUMBER}) ?(${UNIT})`);
const NUMBER_WORDS = 'one two three four five six seven eight nine ten eleven twelve'.split(' ');
const NUMBER_WORD = atStart(`(${NUMBER_WORDS.join('|')})(?= )(?!${NAMED_BY_NUMBER})`);
const AND_FRACTION = new RegExp(
  String.raw`^(\d+) (?:and|&|\+) (?:an? (half)|(\d/\d|${VULGAR}))`,
  'i'
);
/** "Flour 200 g", "Eggs: 2". A bare number needs a sign, since "flour type 550" has no amount. */
const AMOUNT_LAST = new RegExp(
  String.raw`^([^\d,(]+?)(?:[:,]? (?:[-–] )?(${NUMBER} ?${UNIT})|(?:: ?| [x×] ?|(?<=s) )(${NUMBER}))(,.*)?$`,
  'i'
);
const PACK_SIZE = atStart(String.raw`[x×] ?(${MEASURE})|\((${MEASURE})\)|(${MEASURE})`);
const SIZED_UNIT = atStart(`(?:${SIZE} )?(${UNIT})`);
const OUNCES = atStart(`(${NUMBER}) ?oz\\b`);
/** The same amount again in other units: "/3½oz", "(2 tablespoons)". It would not scale. */
const RESTATED = atStart(String.raw`(?:/ ?${MEASURE}(?: ?${MEASURE})? ?)+|\(${MEASURE}\)`);
const SIZE_AFTER_UNIT = atStart(String.raw`\((${MEASURE})(?: ?/ ?${MEASURE})?(?: each)?\)`);
const PACKS = /^(can|pack|box|bag|block|bottle|carton|jar|sachet|punnet|tub)$/;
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

/** The line with its amount first and in digits. */
function withAmountFirst(line: string): string {
  const [, name, measure, count, note = ''] = AMOUNT_LAST.exec(line) ?? [];
  const isAmountLast = name && !WORD_AMOUNT.test(name) && !/\b(of|into|about|plus)$/i.test(name);
  return (isAmountLast ? `${measure ?? count} ${name}${note}` : line)
    .replace(NUMBER_WORD, (_, word: string) => `${NUMBER_WORDS.indexOf(word.toLowerCase()) + 1} `)
    .replace(AND_FRACTION, (_, whole: string, half?: string, fraction = '') =>
      half ? `${whole} 1/2` : `${whole} ${fraction}`
    );
}

interface Measured {
  quantity: number | null;
  unit: string | null;
  /** What was said of the amount: "heaped", "400g each". */
  notes: (string | undefined)[];
  range?: string;
  rest: string;
  /** The rest, had there been no unit. */
  restWithUnit: string;
}

function readMeasure(text: string): Measured {
  const { take, rest } = scannerOf(withAmountFirst(text));
  const [, fullness] = take(SIZED_AMOUNT) ?? [];
  const [, least, most] = take(AMOUNT) ?? [];
  const word = least ? null : take(WORD_AMOUNT);
  const isDozens = take(DOZEN) !== null;
  let pack = least || word ? take(PACK_SIZE)?.slice(1).find(Boolean) : undefined;
  if (pack) take(RESTATED);
  const restWithUnit = rest();
  const [, size, spelling] = take(SIZED_UNIT) ?? [];
  const firstUnit = normaliseUnit(spelling);
  const [, upper = most, upperSpelling = spelling] = (least && firstUnit && take(UPPER_END)) || [];
  const unit = normaliseUnit(upperSpelling);

  const number = upper ?? least;
  let quantity = number ? quantityOf(number, unit) : word && (word[1] ? 0.5 : 1);
  if (isDozens) quantity = (quantity ?? 1) * 12;
  const [, ounces] = (unit === 'lb' && take(OUNCES)) || [];
  if (quantity && ounces) quantity += quantityOf(ounces, 'oz') / 16;
  if (unit && PACKS.test(unit)) pack ??= take(SIZE_AFTER_UNIT)?.[1];
  if (unit) take(RESTATED);
  const [extra] = take(EXTRA) ?? [];
  take(/^of /i);

  const from =
    least && formatAmount(quantityOf(least, firstUnit), firstUnit === unit ? null : firstUnit);
  return {
    ...{ quantity, unit, rest: rest(), restWithUnit },
    notes: [pack && `${pack.replace(/-\s*/, ' ')} each`, fullness ?? size, extra],
    range: upper && `${from}–${formatAmount(quantity, unit)} as written`,
  };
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
  const [, part] = take(PART_OF) ?? [];
  const { quantity, notes, range, ...measured } = readMeasure(rest());
  let { unit } = measured;
  let { name, note: preparation } = splitName(measured.rest);
  // In "4 cloves" and "leaf gelatine" what looked like a unit is part of the name.
  if (!name || (unit && !quantity && !MEANS_ONE.test(unit))) {
    ({ name, note: preparation } = splitName(measured.restWithUnit));
    unit = null;
  }
  const [, food, countedAs] = (quantity && !unit && TRAILING_UNIT.exec(name)) || [];
  if (food) [name, unit] = [food, normaliseUnit(countedAs)];
  if (!name) return { name: line, quantity: null, unit: null };

  const note = [...notes, part?.toLowerCase(), preparation, range]
    .map((said) => cleanLine(said ?? ''))
    .filter(Boolean)
    .join(', ');
  return { name, quantity: quantity || null, unit, ...(note && { note }) };
}

/** The size of one can or pack, which `readIngredientLine` puts first in the note. */
export function packSizeOf({ note = '' }: Pick<Ingredient, 'note'>): string | undefined {
  return /^[\d¼-¾][^,]* each(?=,|$)/.exec(note)?.[0];
}
