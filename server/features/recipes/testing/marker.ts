import { ownRecipes } from '@meal-decider/core/recipes/collections';
import { sampleRecipe } from '@meal-decider/core/recipes/testing/sample-recipe';

import type { FillMarker } from '../../deletion/testing/marker-shape';
import { change } from '../../sync/testing/changes';

export const fill: FillMarker = async ({ person, call, uploadPhoto }) => {
  const { marker } = person;
  const changes = [[await uploadPhoto(person)], [], []].map((photoUrls) =>
    change(
      ownRecipes,
      sampleRecipe({
        title: `${marker} pie`,
        cuisine: marker,
        photoUrls,
        ingredients: [{ name: marker, quantity: 1, unit: marker, note: marker, aisle: 'other' }],
        steps: [{ order: 1, text: `Bake the ${marker}.` }],
        isPublic: true,
      })
    )
  );
  await call(person, 'POST', '/sync', { changes });
};
