import type { Recipe } from '../recipe';

export function sampleRecipe(changes: Partial<Recipe> = {}): Recipe {
  return {
    id: 'plain-pasta',
    title: 'Plain pasta',
    cuisine: 'italian',
    dietTags: [],
    cookMinutes: 15,
    servings: 4,
    photoUrls: [],
    ingredients: [{ name: 'pasta', quantity: 400, unit: 'g', aisle: 'pantry' }],
    steps: [{ order: 1, text: 'Boil the pasta.' }],
    isPublic: false,
    ...changes,
  };
}
