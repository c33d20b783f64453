import { DIETS, type Diet } from '../../food/diets';
import { isRuledOut } from '../pantry/diets';
import type { KnownIngredient } from '../pantry/ingredients';

export interface Portion {
  known: KnownIngredient;
  quantity: number | null;
}

// Grams per serving.
const KETO_MAX_CARBS = 12;
const LOW_CARB_MAX_CARBS = 20;
const HIGH_PROTEIN_MIN = 30;

function gramsOf(nutrient: 'carbs' | 'protein', portions: readonly Portion[]): number {
  return portions.reduce((sum, { known, quantity }) => {
    const per = known.measure === 'g' || known.measure === 'ml' ? 100 : 1;
    return sum + (known[nutrient] * (quantity ?? 0)) / per;
  }, 0);
}

/** Tags are worked out from the ingredients, so that an edit cannot leave a wrong one behind. */
export function dietTagsOf(portions: readonly Portion[], servings: number): Diet[] {
  const traits = portions.flatMap(({ known }) => known.traits);
  const carbs = gramsOf('carbs', portions) / servings;
  const earned: Partial<Record<Diet, boolean>> = {
    keto: carbs <= KETO_MAX_CARBS,
    'low-carb': carbs <= LOW_CARB_MAX_CARBS,
    'high-protein': gramsOf('protein', portions) / servings >= HIGH_PROTEIN_MIN,
    mediterranean: portions.some(({ known }) => known.name === 'olive oil'),
  };
  return DIETS.filter((diet) => (earned[diet] ?? true) && !isRuledOut(diet, traits));
}
