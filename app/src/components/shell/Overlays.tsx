import { useEffect, type ReactElement } from 'react';

import { FloatingNotice } from '~/components/kit/FloatingNotice';
import { QuestionDialog } from '~/components/kit/QuestionDialog';
import { dismissNotice, useNotice } from '~/hooks/kit/notices';
import { useUndo, withdrawUndo } from '~/hooks/kit/undo';

const PLAIN_MS = 4000;
const WITH_ACTION_MS = 8000;

/** What lies over every screen, and the clocks that take notices and Undo away again. */
export function Overlays(): ReactElement {
  const notice = useNotice();
  useEffect(() => {
    if (!notice) return;
    const timer = setTimeout(dismissNotice, notice.action ? WITH_ACTION_MS : PLAIN_MS);
    return () => clearTimeout(timer);
  }, [notice]);

  const running = useUndo(({ offers, holds }) => holds === 0 && offers[0]);
  useEffect(() => {
    if (!running) return;
    const timer = setTimeout(() => withdrawUndo(), WITH_ACTION_MS);
    return () => clearTimeout(timer);
  }, [running]);

  return (
    <>
      <FloatingNotice />
      <QuestionDialog />
    </>
  );
}
