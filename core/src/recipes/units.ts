import { cleanLine, foldText } from '../common/text';

interface Unit {
  /** How it is written for more than one, where that differs. */
  plural?: string;
  spellings?: string[];
  /** Measured on a scale or jug, so shown in decimals and not in fractions. */
  metric?: true;
}

const UNITS: Record<string, Unit> = {
  mg: { metric: true, spellings: ['milligram', 'milligramme'] },
  g: { metric: true, spellings: ['gr', 'gm', 'gram', 'gramme'] },
  kg: { metric: true, spellings: ['kilo', 'kilogram', 'kilogramme'] },
  ml: { metric: true, spellings: ['millilitre', 'milliliter'] },
  cl: { metric: true, spellings: ['centilitre', 'centiliter'] },
  dl: { metric: true, spellings: ['decilitre', 'deciliter'] },
  l: { metric: true, spellings: ['ltr', 'litre', 'liter'] },
  mm: { metric: true, spellings: ['millimetre', 'millimeter'] },
  cm: { metric: true, spellings: ['centimetre', 'centimeter'] },
  tsp: { spellings: ['teaspoon', 'teaspoonful', 'tspn'] },
  tbsp: { spellings: ['tablespoon', 'tablespoonful', 'tbs', 'tbl', 'tblsp'] },
  dsp: { spellings: ['dessertspoon', 'dessert spoon', 'dstspn'] },
  oz: { spellings: ['ounce'] },
  'fl oz': { spellings: ['floz', 'fluid ounce'] },
  lb: { spellings: ['pound'] },
  cup: { plural: 'cups', spellings: ['c'] },
  pint: { plural: 'pints', spellings: ['pt'] },
  quart: { plural: 'quarts', spellings: ['qt'] },
  gallon: { plural: 'gallons', spellings: ['gal'] },
  can: { plural: 'cans', spellings: ['tin'] },
  pack: { plural: 'packs', spellings: ['packet', 'package', 'pkg'] },
  piece: { plural: 'pieces', spellings: ['pc'] },
  leaf: { plural: 'leaves' },
  loaf: { plural: 'loaves' },
  ...counted('es', 'box bunch dash glass inch pinch splash'),
  ...counted('s', 'bag block bottle bulb carton clove cube drop ear fillet handful head jar knob'),
  ...counted('s', 'chunk portion punnet rasher sachet sheet slice sprig stalk stick tub'),
};

function counted(ending: string, names: string): Record<string, Unit> {
  return Object.fromEntries(names.split(' ').map((name) => [name, { plural: name + ending }]));
}

const UNIT_BY_NAME = new Map(Object.entries(UNITS));

/** Every spelling that is understood, in lower case, with the one that is stored. */
export const UNIT_SPELLINGS: ReadonlyMap<string, string> = new Map(
  [...UNIT_BY_NAME].flatMap(([name, { plural = `${name}s`, spellings = [] }]) =>
    [name, plural, ...spellings, ...spellings.map((spelling) => `${spelling}s`)].map(
      (spelling) => [spelling, name] as const
    )
  )
);

/** One spelling per unit: "Grams" and "gr." give "g". An unknown unit is kept, in lower case. */
export function normaliseUnit(typed: string | null | undefined): string | null {
  if (!typed) return null;
  const known = UNIT_SPELLINGS.get(typed);
  if (known) return known;
  const bare = typed.replace(/\./g, ' ').trim();
  // The one place where case matters: cookbooks write T for a tablespoon and t for a teaspoon.
  if (bare === 'T') return 'tbsp';
  if (bare === 't') return 'tsp';
  return UNIT_SPELLINGS.get(foldText(bare)) ?? (cleanLine(bare).toLowerCase() || null);
}

export function isMetric(unit: string): boolean {
  return UNIT_BY_NAME.get(unit)?.metric ?? false;
}

export function pluralOf(unit: string): string {
  return UNIT_BY_NAME.get(unit)?.plural ?? unit;
}
