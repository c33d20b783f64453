import { randomUuid } from '@meal-decider/core/common/random';
import { useState } from 'react';

import { fillSecurely } from '~/utils/secureRandom';

/** One id for as long as a form is open, so that sending it again makes nothing twice. */
export function useRequestId(): string {
  const [id] = useState(() => randomUuid(fillSecurely));
  return id;
}
