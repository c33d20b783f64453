import { useEffect, type ReactElement } from 'react';

import { dismissNotice, useNotice } from '~/hooks/kit/notices';
import { useUndo, withdrawUndo } from '~/hooks/kit/undo';

import { FloatingNotice } from './FloatingNotice';
import { TapShield } from './TapShield';

const PLAIN_MS = 4000;
const WITH_ACTION_MS = 8000;

/** What lies over every screen, and the clocks that take notices and Undo away again. */
export function NoticeBar(): ReactElement {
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
      <TapShield />
    </>
  );
}
