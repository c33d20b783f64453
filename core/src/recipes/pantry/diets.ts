import type { Diet } from '../../food/diets';
import type { Trait } from './row';

/** What one ingredient must be to put a whole dish outside a diet. */
const RULED_OUT_BY: Record<Diet, readonly Trait[]> = {
  vegan: ['meat', 'fish', 'dairy', 'egg', 'honey'],
  vegetarian: ['meat', 'fish', 'rennet'],
  pescatarian: ['meat', 'rennet'],
  keto: ['starch', 'sugar'],
  'low-carb': ['starch'],
  'high-protein': [],
  'gluten-free': ['gluten'],
  'dairy-free': ['dairy'],
  mediterranean: ['redMeat', 'richFat'],
};

export function isRuledOut(diet: Diet, traits: readonly Trait[]): boolean {
  return RULED_OUT_BY[diet].some((trait) => traits.includes(trait));
}
