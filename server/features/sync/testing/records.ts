import type { OwnRecipe } from '@meal-decider/core/recipes/collections';

export function ownRecipe(title: string, photoUrls: string[] = []): OwnRecipe {
  return {
    ...{ title, photoUrls, cuisine: '', dietTags: [], cookMinutes: 20, servings: 2 },
    ingredients: [{ name: title, aisle: 'other' }],
    steps: [{ order: 1, text: title }],
    isPublic: false,
  };
}

export function favourite(placeId: string, name = placeId) {
  const placeSnapshot = { id: placeId, name, address: name, lat: 60, lng: 25, categories: [name] };
  return { placeId, placeSnapshot, createdAt: new Date().toISOString() };
}
