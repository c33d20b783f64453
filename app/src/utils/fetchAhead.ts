import { Platform } from 'react-native';

import { logged } from './log';
import { once } from './once';

type Load = () => Promise<unknown>;

const AFTER_FIRST_PAINT_MS = 1000;
const BETWEEN_LOADS_MS = 30;

/** The first is being fetched, or about to be. */
const waiting = once((): Load[] => []);

async function loadNext(): Promise<void> {
  // A part that cannot be fetched now is fetched again when it is opened.
  await waiting()[0]?.().catch(logged('fetch code ahead'));
  waiting().shift();
  if (waiting().length > 0) setTimeout(loadNext, BETWEEN_LOADS_MS);
}

/** Runs an `import()` soon after the first paint, so that the part also opens offline. */
export function fetchAhead(load: Load): void {
  // A phone has all of its code already.
  if (Platform.OS !== 'web') return;
  if (waiting().push(load) === 1) setTimeout(loadNext, AFTER_FIRST_PAINT_MS);
}
