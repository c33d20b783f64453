import type { ReactElement } from 'react';

import { useNow } from '~/hooks/groups/useNow';
import { timeLeft } from '~/utils/groups/times';

/** "12 min left", until a moment of this device's clock. It goes inside a `Text`. */
export function TimeLeft({ until }: { until: number }): ReactElement {
  return <>{timeLeft(until - useNow(500))}</>;
}
