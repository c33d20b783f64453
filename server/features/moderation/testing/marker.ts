import type { FillMarker } from '../../deletion/testing/marker-shape';

const PLACE = '/places/sample-corner-canteen';

export const fill: FillMarker = async ({ person, others, call }) => {
  for (const author of others) {
    const tip = await call(author, 'PUT', `${PLACE}/tip`, { text: `Busy, says ${author.marker}` });
    await call(person, 'POST', '/reports', { kind: 'tip', id: tip.id });
  }
};
