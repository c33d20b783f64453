import { Refusal } from '@meal-decider/core/common/refusal';
import { t } from 'i18next';

/** No answer came: the call may or may not have reached the server. */
export class NoConnectionError extends Error {
  override name = 'NoConnectionError';
}

export function isNoConnection(error: unknown): boolean {
  return error instanceof NoConnectionError;
}

export function isRefusal(error: unknown, code?: string): error is Refusal {
  return error instanceof Refusal && (code === undefined || error.code === code);
}

/** The server cannot be reached or cannot answer, so what the device holds has to do. */
export function isOutOfReach(error: unknown): boolean {
  return isNoConnection(error) || (isRefusal(error) && error.status >= 500);
}

/** Words for a person about any failure. */
export function describeFailure(error: unknown): string {
  if (error instanceof Refusal) return error.message;
  return t(isNoConnection(error) ? 'kit:noConnectionSentence' : 'kit:failedMessage');
}
