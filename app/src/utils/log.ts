import { Refusal } from '@meal-decider/core/common/refusal';

import { isNoConnection } from './failure';

// Chrome and Hermes start a stack with the message, which may quote what a person typed. Only the
// lines that end in a place in a script are kept.
const FRAME = /^(\s+at |[\w$./<> ]*@).*:\d+:\d+\)?$/;

function outline(error: unknown): string {
  if (!(error instanceof Error)) return typeof error;
  const kind = error instanceof Refusal ? `${error.status} ${error.code}` : error.name;
  const stack = error.stack?.replace(error.message, '') ?? '';
  const frames = stack.split('\n').filter((line) => FRAME.test(line));
  const cause = error.cause ? [`caused by ${outline(error.cause)}`] : [];
  return [kind, ...frames, ...cause].join('\n');
}

/** Logs what failed, the kind of error and where it was thrown: never its message or any data. */
export function logError(task: string, error: unknown): void {
  const isOrdinary = isNoConnection(error) || (error as Error | null)?.name === 'CanceledError';
  // eslint-disable-next-line no-console
  if (!isOrdinary) console.warn(`Could not ${task}: ${outline(error)}`);
}

/** For work that the app can do without: `.catch(logged('copy recipes'))`. */
export function logged(task: string): (error: unknown) => undefined {
  return (error) => void logError(task, error);
}
