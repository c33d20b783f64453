import type { ReactElement } from 'react';

import { deferred } from '~/components/kit/deferred';
import { useCurrentUser } from '~/hooks/account/useCurrentUser';

const TonightCard = deferred(async () => (await import('./TonightCard')).TonightCard, null, {
  isOptional: true,
});

/** The Tonight card, whose code the Wheel tab does not wait for. */
export function TonightSlot(): ReactElement | null {
  const user = useCurrentUser();
  return user && <TonightCard viewerId={user.id} />;
}
