import { foldText } from '../common/text';
import type { Diet } from '../food/diets';
import { isRuledOut } from './pantry/diets';
import { EVERYDAY_NAMES } from './pantry/everyday';
import { INGREDIENTS, type KnownIngredient } from './pantry/ingredients';
import type { Aisle } from './recipe';

type Facts = Pick<KnownIngredient, 'aisle' | 'traits'> & Partial<Pick<KnownIngredient, 'measure'>>;

const LONGEST_NAME_IN_WORDS = 4;

/** Reduces a singular and its plural to one stem: "berry" and "berries" both give "berri". */
const stem = (word: string): string => word.replace(/e?s$|e$/, '').replace(/y$/, 'i');
const wordsOf = (name: string): string[] => (foldText(name).match(/[^\s,.()/-]+/g) ?? []).map(stem);

/** Words that describe an ingredient without making it another one, as "vegan" or "oat" would. */
const DESCRIPTIONS = new Set(
  wordsOf(`large medium small fresh frozen tinned canned raw cooked smoked whole ground minced
    chopped finely diced sliced grated shredded melted softened beaten boneless skinless lean
    salted unsalted organic free-range fillet`)
);

const FACTS = new Map<string, Facts>([
  ...EVERYDAY_NAMES.flatMap(([aisle, traits, names]) =>
    names.split(', ').map((name) => [wordsOf(name).join(' '), { aisle, traits }] as const)
  ),
  ...[...INGREDIENTS].map(([name, known]) => [wordsOf(name).join(' '), known] as const),
]);

function exactFacts(words: string[]): Facts | undefined {
  const bare = words.filter((word) => !DESCRIPTIONS.has(word));
  return FACTS.get(words.join(' ')) ?? FACTS.get(bare.join(' '));
}

/** English puts the thing last ("chicken stock" is stock), so the search starts at the end. */
function likelyFacts(words: string[]): Facts | undefined {
  for (let end = words.length; end > 0; end--) {
    for (let start = Math.max(0, end - LONGEST_NAME_IN_WORDS); start < end; start++) {
      const facts = FACTS.get(words.slice(start, end).join(' '));
      if (facts) return facts;
    }
  }
  return undefined;
}

export const isKnownFood = (name: string): boolean => exactFacts(wordsOf(name)) !== undefined;

/** Whether the table counts this food ("2 limes") rather than weighs it. */
export function isCounted(name: string): boolean {
  return exactFacts(wordsOf(name))?.measure === 'each';
}

/** The likeliest aisle for a typed or imported name; `other` when there is no clue. */
export function aisleOf(name: string): Aisle {
  const [subject = ''] = foldText(name).split(/[,(]| (?:for|in|with|or) /);
  if (/\bfrozen\b/.test(subject)) return 'frozen';
  if (/\b(tinned|canned|dried)\b/.test(subject)) return 'pantry';
  const aisle = (likelyFacts(wordsOf(subject)) ?? likelyFacts(wordsOf(name)))?.aisle ?? 'other';
  return aisle === 'produce' && /^ground\b/.test(subject) ? 'pantry' : aisle;
}

/**
 * Those of `diets` that an ingredient is known to break. Unlike `aisleOf` it never guesses, so
 * "vegan sausage" breaks nothing, and an empty answer does not mean that the dish is suitable.
 */
export function clashesWithDiets(
  ingredients: readonly { name: string }[],
  diets: readonly Diet[]
): Diet[] {
  const traits = ingredients.flatMap(({ name }) => exactFacts(wordsOf(name))?.traits ?? []);
  return diets.filter((diet) => isRuledOut(diet, traits));
}
