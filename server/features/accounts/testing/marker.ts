import { digest } from '../../../platform/secrets';
import type { FillMarker } from '../../deletion/testing/marker-shape';
import { mailProof } from '../proofs';

export const fill: FillMarker = async ({ server: { platform }, person, call, uploadPhoto }) => {
  await call(person, 'PATCH', '/account', {
    displayName: person.marker,
    avatarUrl: await uploadPhoto(person),
  });
  for (let row = 0; row < 3; row += 1) {
    // Each person has a network of their own here, or 200 of them would meet the limit on mail.
    await mailProof(platform, {
      email: person.email,
      purpose: 'sign-up',
      network: `${person.marker} at home`,
      signUp: { display_name: person.marker, handle: person.handle, password_hash: null },
    });
    await platform.writeAs(person.id, async (trx) => {
      await platform.sessions.start(trx, person.id, 'password');
      const lost = await platform.sessions.start(trx, person.id, 'password');
      await platform.sessions.revoke(trx, [digest(lost)]);
      const job = { kind: 'marker', run: async () => undefined };
      await platform.jobs.enqueue(trx, job, person.marker, { userId: person.id });
    });
  }
};
