import { typedText } from '../common/text';
import { cuisineKey, cuisineName } from '../food/cuisines';
import * as z from '../z';
import { amountForEditing, parseAmount, typedAmountSchema } from './amounts';
import type { OwnRecipe } from './collections';
import { readIngredientLine, UnreadableLine } from './ingredient-line';
import { splitName } from './ingredient-name';
import { aisleOf } from './pantry';
import { minutesSchema, recipeSchema, servingsSchema, type Ingredient } from './recipe';
import { normaliseUnit } from './units';

const DEFAULT_SERVINGS = 4;
const { title, cuisine, dietTags, photoUrls } = recipeSchema.shape;

const typedNumber = z.pipe(
  z.string(),
  z.transform((text) => parseAmount(text) ?? NaN)
);

type TypedIngredient = Omit<Ingredient, 'aisle'> & { isUnclear?: true };

function withoutAmount(text: string): TypedIngredient {
  const { name, note } = splitName(text);
  return { name, quantity: null, unit: null, ...(note && { note }) };
}

/** People also write the whole line in the first field: "2 eggs, boiled". */
export function readTypedName(text: string): TypedIngredient {
  try {
    const line = readIngredientLine(text);
    return line?.quantity ? line : withoutAmount(text);
  } catch (error) {
    if (!(error instanceof UnreadableLine)) throw error;
    return { ...withoutAmount(text), isUnclear: true };
  }
}

// A row that was left empty is dropped, so only a half-filled one is an error.
const ingredientRowSchema = z
  .object({
    amount: typedAmountSchema,
    unit: typedText({ what: 'a unit', max: 30, mayBeEmpty: true }),
    /** The name and, after a comma, how to prepare it. */
    name: typedText({ what: 'an ingredient', max: 200, mayBeEmpty: true }),
  })
  .check(
    z.refine(({ amount, unit, name }) => name !== '' || (!amount && !unit), {
      path: ['name'],
      error: 'Name this ingredient.',
    }),
    z.refine(
      ({ amount, unit, name }) => Boolean(amount || unit) || !readTypedName(name).isUnclear,
      {
        path: ['name'],
        error: 'That amount can be read in two ways. Put it in the Amount field.',
      }
    )
  );

const stepRowSchema = z
  .object({
    text: typedText({ what: 'a step', max: 2000, mayBeEmpty: true, multiline: true }),
    photoUrl: z.nullable(z.string()),
  })
  .check(
    z.refine(({ text, photoUrl }) => text !== '' || !photoUrl, {
      path: ['text'],
      error: 'Say what to do in this step.',
    })
  );

/** The editor's fields, which are all text, and their rules. */
export const recipeFormSchema = z.object({
  title,
  cuisine,
  dietTags,
  photoUrls,
  minutes: z.pipe(typedNumber, minutesSchema),
  servings: z.pipe(typedNumber, servingsSchema),
  ingredients: z.array(ingredientRowSchema).check(
    z.refine((rows) => rows.some(({ name }) => name), {
      path: [0, 'name'],
      error: 'Add an ingredient.',
    })
  ),
  steps: z.array(stepRowSchema).check(
    z.refine((rows) => rows.some(({ text }) => text), {
      path: [0, 'text'],
      error: 'Add a step.',
    })
  ),
  isPublic: z.boolean(),
});

export type RecipeForm = z.input<typeof recipeFormSchema>;
export type CheckedRecipeForm = z.output<typeof recipeFormSchema>;

export const EMPTY_INGREDIENT = { amount: '', unit: '', name: '' };
export const EMPTY_STEP = { text: '', photoUrl: null };

export function formOfRecipe(recipe: OwnRecipe | null): RecipeForm {
  return {
    title: recipe?.title ?? '',
    cuisine: cuisineName(recipe?.cuisine ?? ''),
    dietTags: recipe?.dietTags ?? [],
    photoUrls: recipe?.photoUrls ?? [],
    minutes: String(recipe?.cookMinutes ?? ''),
    servings: String(recipe?.servings ?? DEFAULT_SERVINGS),
    ingredients: recipe?.ingredients.map(({ quantity, unit, name, note }) => ({
      amount: amountForEditing(quantity),
      unit: unit ?? '',
      name: note ? `${name}, ${note}` : name,
    })) ?? [EMPTY_INGREDIENT],
    steps: recipe?.steps.map(({ text, photoUrl }) => ({ text, photoUrl: photoUrl ?? null })) ?? [
      EMPTY_STEP,
    ],
    isPublic: recipe?.isPublic ?? false,
  };
}

export function recipeOfForm({ minutes, ...form }: CheckedRecipeForm): OwnRecipe {
  return {
    ...form,
    cuisine: cuisineKey(form.cuisine),
    cookMinutes: minutes,
    ingredients: form.ingredients
      .filter(({ name }) => name)
      .map(({ amount, unit, name }) => {
        const ingredient =
          amount || unit
            ? { ...withoutAmount(name), quantity: amount, unit: normaliseUnit(unit) }
            : readTypedName(name);
        return { ...ingredient, aisle: aisleOf(ingredient.name) };
      }),
    steps: form.steps
      .filter(({ text }) => text)
      .map((step, index) => ({ order: index + 1, ...step })),
  };
}

/** The recipe as an untouched form would save it, against which the person's changes show. */
export function asFormSavesIt(recipe: OwnRecipe): OwnRecipe {
  const { data: checked } = recipeFormSchema.safeParse(formOfRecipe(recipe));
  return checked ? recipeOfForm(checked) : recipe;
}
