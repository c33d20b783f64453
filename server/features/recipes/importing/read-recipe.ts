import { shorten } from '@meal-decider/core/common/text';
import { readIngredientLine, UnreadableLine } from '@meal-decider/core/recipes/ingredient-line';
import { aisleOf, clashesWithDiets } from '@meal-decider/core/recipes/pantry';
import { recipeSchema, type Ingredient, type Recipe } from '@meal-decider/core/recipes/recipe';
import { createHash } from 'node:crypto';

import { hasType, isNode, linesOf, nodesOf, textsOf, valuesOf, type JsonNode } from './json-ld';
import { isBreakfast, readCuisine, readDiets, readMinutes, readServings } from './read-facts';
import { readSteps } from './read-steps';

const ASSUMED_SERVINGS = 4;

export interface ReadRecipe {
  /** Its photos are still the publisher's addresses. */
  recipe: Recipe;
  /** What was assumed or left out. */
  notes: string[];
}

export interface SkippedRecipe {
  title: string;
  reason: string;
}

interface Source {
  fileName: string;
  /** Follows a bare `@id` reference to the node that it names. */
  resolve(value: unknown): unknown;
}

function readIngredients(node: JsonNode): Ingredient[] {
  const lines = valuesOf(node.recipeIngredient ?? node.ingredients).flatMap((value) =>
    isNode(value) && 'value' in value
      ? textsOf([value.value, value.unitText, value.name]).join(' ')
      : linesOf(value)
  );
  return lines.flatMap((line) => {
    try {
      const read = readIngredientLine(line);
      if (!read) return [];
      const note = read.note && { note: shorten(read.note, 200) };
      return { ...read, ...note, aisle: aisleOf(read.name) };
    } catch (error) {
      if (!(error instanceof UnreadableLine)) throw error;
      throw new UnreadableLine(`the ingredient “${shorten(line, 60)}”: ${error.message}`);
    }
  });
}

function imagesOf(property: unknown, source: Source): string[] {
  return valuesOf(property)
    .map(source.resolve)
    .map((image) => (isNode(image) ? (image.contentUrl ?? image.url ?? image['@id']) : image))
    .filter((address) => typeof address === 'string');
}

/** The same on every run, so that importing again updates a recipe and links to it survive. */
function idOf(node: JsonNode, title: string, source: Source): string {
  const authors = valuesOf(node.author).map(source.resolve);
  const [origin] = textsOf([node.url, node['@id'], ...authors, source.fileName]);
  return `import-${createHash('sha256').update(`${origin}\n${title}`).digest('hex').slice(0, 20)}`;
}

function readRecipe(node: JsonNode, source: Source): ReadRecipe | SkippedRecipe {
  const [title] = textsOf([node.name, node.headline]);
  if (!title) return { title: 'A recipe', reason: 'it has no name' };
  let ingredients: Ingredient[];
  try {
    ingredients = readIngredients(node);
  } catch (error) {
    if (error instanceof UnreadableLine) return { title, reason: error.message };
    throw error;
  }
  const steps = readSteps(node.recipeInstructions);
  const lacking = [!ingredients.length && 'ingredients', !steps.length && 'instructions'];
  if (lacking.some(Boolean)) {
    return { title, reason: `it has no ${lacking.filter(Boolean).join(' and no ')}` };
  }

  const servings = readServings(node);
  const cookMinutes = readMinutes(node);
  const claimed = readDiets(node);
  const broken = clashesWithDiets(ingredients, claimed);
  const checked = recipeSchema.safeParse({
    id: idOf(node, title, source),
    title: shorten(title, 120),
    cuisine: shorten(readCuisine(node), 40),
    dietTags: claimed.filter((diet) => !broken.includes(diet)),
    cookMinutes,
    servings: servings ?? ASSUMED_SERVINGS,
    course: isBreakfast(node) ? 'breakfast' : undefined,
    photoUrls: [],
    ingredients,
    steps: steps.map(({ text }, index) => ({ order: index + 1, text })),
    isPublic: true,
  });
  if (!checked.success) {
    const [issue] = checked.error.issues;
    return { title, reason: `${issue?.path.join(' ')}: ${issue?.message}` };
  }
  const recipe = {
    ...checked.data,
    photoUrls: imagesOf(node.image, source),
    steps: checked.data.steps.map((step, index) => ({
      ...step,
      photoUrl: imagesOf(steps[index]?.image, source)[0],
    })),
  };
  const notes = [
    servings === null && `it gives no number of servings, so ${ASSUMED_SERVINGS} are assumed`,
    cookMinutes === null && 'it gives no time that can be read',
    ...broken.map((diet) => `it is not tagged ${diet}, since an ingredient rules that out`),
  ];
  return { recipe, notes: notes.filter((note) => note !== false) };
}

/** Every schema.org Recipe in a JSON-LD text. Throws a `SyntaxError` if that is not JSON. */
export function readRecipes(text: string, fileName: string): (ReadRecipe | SkippedRecipe)[] {
  const nodes = nodesOf(JSON.parse(text));
  const isReference = (node: JsonNode): boolean =>
    '@id' in node && Object.keys(node).every((key) => key.startsWith('@'));
  const described = nodes.filter((node) => !isReference(node));
  const byId = new Map(described.map((node) => [node['@id'], node]));
  const resolve = (value: unknown): unknown =>
    isNode(value) && isReference(value) ? (byId.get(value['@id']) ?? value) : value;
  return described
    .filter((node) => hasType(node, 'Recipe'))
    .map((node) => readRecipe(node, { fileName, resolve }));
}
