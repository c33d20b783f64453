import type { Choice } from '@meal-decider/core/food/choice';

import { showFailure } from '~/hooks/kit/notices';
import { NoConnectionError } from '~/utils/failure';

async function findNearMe(): Promise<Choice[] | null> {
  const loaded = await import('./nearMe').catch(() => showFailure(new NoConnectionError()));
  return loaded ? loaded.findNearMe() : null;
}

/** Finds places near the person. It resolves to null once it has told them why there are none. */
export function useNearMe(): () => Promise<Choice[] | null> {
  return findNearMe;
}
