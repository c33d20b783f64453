import { onTestFinished, vi } from 'vitest';

/** Moves the clock of this process, and of servers in it, until the test ends. */
export function skipAhead(ms: number) {
  vi.setSystemTime(Date.now() + ms);
  onTestFinished(() => void vi.useRealTimers());
}
