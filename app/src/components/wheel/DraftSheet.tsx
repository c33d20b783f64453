import type { ComponentProps, ReactElement } from 'react';

import { Sheet } from '~/components/kit/Sheet';
import { askToDiscard } from '~/hooks/kit/useDiscardGuard';

/** A sheet that asks before it closes on typed text. */
export function DraftSheet({
  hasDraft,
  onClose,
  ...sheet
}: ComponentProps<typeof Sheet> & { hasDraft: boolean }): ReactElement {
  async function close(): Promise<void> {
    if (!hasDraft || (await askToDiscard())) onClose();
  }
  return <Sheet {...sheet} onClose={close} />;
}
