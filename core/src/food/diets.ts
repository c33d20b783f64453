import * as z from '../z';

export const DIETS = [
  'vegan',
  'vegetarian',
  'pescatarian',
  'keto',
  'low-carb',
  'high-protein',
  'gluten-free',
  'dairy-free',
  'mediterranean',
] as const;

export type Diet = (typeof DIETS)[number];

const dietSchema = z.enum(DIETS, `Choose a diet from: ${DIETS.join(', ')}.`);
export const dietListSchema = z.array(dietSchema).check(z.maxLength(DIETS.length));

const IMPLIED: Record<string, Diet[]> = {
  vegan: ['vegetarian', 'pescatarian', 'dairy-free'],
  vegetarian: ['pescatarian'],
  keto: ['low-carb'],
};

/** The tags with those that follow from them: what is vegan is vegetarian too. */
export function dietsSuited(tags: readonly string[]): string[] {
  return tags.flatMap((tag) => [tag, ...(IMPLIED[tag] ?? [])]);
}

export function suitsDiets(tags: readonly string[], wanted: readonly Diet[]): boolean {
  return wanted.every((diet) => dietsSuited(tags).includes(diet));
}
