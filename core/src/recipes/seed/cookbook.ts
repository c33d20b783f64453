import type { Cuisine } from '../../food/cuisines';
import type { Picture } from '../../food/pictures';
import { INGREDIENTS, type AnyTable } from '../pantry/ingredients';
import type { Measure, IngredientTable } from '../pantry/row';
import type { Ingredient, Recipe } from '../recipe';
import { dietTagsOf, type Portion } from './diet-tags';

type Amount<M extends Measure> = M extends 'some'
  ? ''
  : M extends 'each'
    ? `${number} `
    : `${number} ${M} `;
type LineOf<S> = S extends IngredientTable
  ? { [Name in keyof S & string]: `${Amount<S[Name][0]>}${Name}` }[keyof S & string]
  : never;

/** "2 tbsp olive oil" or "1 onion, sliced". Only the table's names and measures compile. */
type Line = `${LineOf<AnyTable>}${'' | `, ${string}`}`;

interface Page {
  title: string;
  /** From start to table, marinating and rising included. */
  minutes: number;
  serves: number;
  breakfast?: true;
  pictures: Picture[];
  ingredients: Line[];
  steps: string[];
}

/** One cuisine's recipes by id. Wheels and plans store these ids, so they never change. */
export type Cookbook = Record<string, Page>;

const LINE = /^(?:([\d.]+) (?:(g|ml|tbsp|tsp|clove|slice) )?)?([^,]+)(?:, (.+))?$/;

function readLine(line: Line): Portion & { ingredient: Ingredient } {
  const [, amount, unit = null, name = '', note] = LINE.exec(line) ?? [];
  const known = INGREDIENTS.get(name);
  if (!known) throw new Error(`"${line}" names nothing in the ingredient table`);
  const quantity = amount ? Number(amount) : null;
  const ingredient = { name, quantity, unit, aisle: known.aisle, ...(note && { note }) };
  return { known, quantity, ingredient };
}

export function recipesOf(cuisine: Cuisine, cookbook: Cookbook): Recipe[] {
  return Object.entries(cookbook).map(([id, page]) => {
    const lines = page.ingredients.map(readLine);
    return {
      id,
      title: page.title,
      cuisine,
      dietTags: dietTagsOf(lines, page.serves),
      cookMinutes: page.minutes,
      servings: page.serves,
      photoUrls: [],
      pictures: page.pictures,
      course: page.breakfast ? 'breakfast' : 'main',
      ingredients: lines.map(({ ingredient }) => ingredient),
      steps: page.steps.map((text, index) => ({ order: index + 1, text })),
      isPublic: true,
    };
  });
}
