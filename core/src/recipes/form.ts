import { cleanLine, typedText } from '../common/text';
import { cuisineName, storedCuisine } from '../food/cuisines';
import * as z from '../z';
import { amountForEditing, parseAmount, typedAmountSchema } from './amounts';
import type { OwnRecipe } from './collections';
import { readIngredientLine, UnreadableLine } from './ingredient-line';
import { splitName } from './ingredient-name';
import { aisleOf } from './pantry';
import {
  minutesSchema,
  recipeSchema,
  servingsSchema,
  typedIngredientSchema,
  type Ingredient,
  type TypedIngredient,
} from './recipe';
import { normaliseUnit } from './units';

const DEFAULT_SERVINGS = 4;
const { title, cuisine, dietTags, photoUrls } = recipeSchema.shape;

const typedNumber = z.pipe(
  z.string(),
  z.transform((text) => parseAmount(text) ?? NaN)
);

type Reading = Omit<Ingredient, 'aisle'>;

function withoutAmount(text: string): Reading {
  const { name, note } = splitName(text);
  return { name, quantity: null, unit: null, ...(note && { note }) };
}

/**
 * What a row of the editor says, or null if that is unclear. People also write the whole line in
 * the first field, which is then read as an imported line is.
 */
export function readRow({ amount, unit, name }: TypedIngredient): Reading | null {
  if (cleanLine(amount + unit)) {
    return { ...withoutAmount(name), quantity: parseAmount(amount), unit: normaliseUnit(unit) };
  }
  try {
    return readIngredientLine(name) ?? withoutAmount(name);
  } catch (error) {
    if (error instanceof UnreadableLine) return null;
    throw error;
  }
}

const problemWith = (amount: unknown): string | undefined =>
  typedAmountSchema.safeParse(amount).error?.issues[0]?.message;

// A row that was left empty is dropped, so only a half-filled one is an error.
const ingredientRowSchema = z
  .extend(typedIngredientSchema, {
    amount: typedIngredientSchema.shape.amount.check(
      z.refine((amount) => !problemWith(amount), { error: ({ input }) => problemWith(input) })
    ),
  })
  .check(
    z.refine(({ amount, unit, name }) => name !== '' || (!amount && !unit), {
      path: ['name'],
      error: 'Name this ingredient.',
    }),
    z.refine((row) => readRow(row) !== null, {
      path: ['name'],
      error: 'That amount can be read in two ways. Put it in the Amount field.',
    })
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
    ingredients: recipe?.ingredients.map(
      ({ quantity, unit, name, note, typed }) =>
        typed ?? {
          amount: amountForEditing(quantity),
          unit: unit ?? '',
          name: note ? `${name}, ${note}` : name,
        }
    ) ?? [EMPTY_INGREDIENT],
    steps: recipe?.steps.map(({ text, photoUrl }) => ({ text, photoUrl: photoUrl ?? null })) ?? [
      EMPTY_STEP,
    ],
    isPublic: recipe?.isPublic ?? false,
  };
}

export function recipeOfForm({ minutes, ...form }: CheckedRecipeForm): OwnRecipe {
  return {
    ...form,
    cuisine: storedCuisine(form.cuisine),
    cookMinutes: minutes,
    ingredients: form.ingredients
      .filter(({ name }) => name)
      .flatMap((typed) => {
        const read = readRow(typed);
        return read ? { ...read, aisle: aisleOf(read.name), typed } : [];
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
