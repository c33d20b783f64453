import { Platform } from 'react-native';

import { logged } from './log';

type Load = () => Promise<unknown>;

const AFTER_FIRST_PAINT_MS = 1000;
const BETWEEN_LOADS_MS = 30;

const waiting: Load[] = [];
let isRunning = false;

async function loadNext(): Promise<void> {
  // A part that cannot be fetched now is fetched again when it is opened.
  await waiting.shift()?.().catch(logged('fetch code ahead'));
  isRunning = waiting.length > 0;
  if (isRunning) setTimeout(loadNext, BETWEEN_LOADS_MS);
}

/** Runs an `import()` soon after the first paint, so that the part also opens offline. */
export function fetchAhead(load: Load): void {
  // A phone has all of its code already.
  if (Platform.OS !== 'web') return;
  waiting.push(load);
  if (!isRunning) setTimeout(loadNext, AFTER_FIRST_PAINT_MS);
  isRunning = true;
}
