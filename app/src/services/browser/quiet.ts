import { serverCache } from '~/api/serverCache';
import { useUndo } from '~/hooks/kit/undo';
import { navigationRef } from '~/navigation/navigationRef';

const LOOK_EVERY_MS = 1000;
const UNTOUCHED_MS = 4000;
const INPUTS = ['pointerdown', 'keydown', 'wheel', 'touchmove'];

/** It reads the page, so that it holds for every form, sheet and spin without their help. */
export function wouldReloadLoseAnything(): boolean {
  const fields = [...document.querySelectorAll<HTMLInputElement>('input, textarea')];
  return (
    fields.some(({ value }) => value !== '') ||
    document.querySelector('[aria-modal]') !== null ||
    useUndo.getState().offers.length > 0 ||
    serverCache().isMutating() > 0
  );
}

/** Resolves once the page has rested on one of the tabs for a while, with nothing to lose. */
export function quietMoment(): Promise<void> {
  return new Promise((resolve) => {
    let touchedAt = Date.now();
    const watching = new AbortController();
    for (const input of INPUTS) {
      addEventListener(input, () => (touchedAt = Date.now()), {
        capture: true,
        passive: true,
        signal: watching.signal,
      });
    }
    const looking = setInterval(() => {
      const isOnTab = navigationRef.isReady() && navigationRef.getRootState()?.index === 0;
      if (!isOnTab || wouldReloadLoseAnything()) touchedAt = Date.now();
      if (Date.now() - touchedAt < UNTOUCHED_MS) return;
      clearInterval(looking);
      watching.abort();
      resolve();
    }, LOOK_EVERY_MS);
  });
}
