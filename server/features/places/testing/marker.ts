import { SAMPLE_PLACES } from '@meal-decider/core/places/sample/district';

import type { FillMarker } from '../../deletion/testing/marker-shape';

export const fill: FillMarker = async ({ person, others, call, uploadPhoto }) => {
  for (const [index, { id }] of SAMPLE_PLACES.slice(0, 3).entries()) {
    const tip = await call(person, 'PUT', `/places/${id}/tip`, {
      text: `Ask for ${person.marker}`,
      rating: 7,
      price: 2,
      photoUrl: index === 0 ? await uploadPhoto(person) : null,
    });
    if (index < 2) continue;
    for (const by of others) await call(by, 'POST', '/reports', { kind: 'tip', id: tip.id });
  }
};
