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

export function suitsDiets(tags: readonly string[], wanted: readonly Diet[]): boolean {
  return wanted.every((diet) => tags.includes(diet));
}
