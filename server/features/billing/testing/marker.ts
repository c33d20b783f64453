import type { FillMarker } from '../../deletion/testing/marker-shape';

export const fill: FillMarker = async ({ person, others, call }) => {
  for (const account of [person, ...others]) {
    await call(account, 'POST', '/entitlement', { offerId: 'yearly' });
  }
};
