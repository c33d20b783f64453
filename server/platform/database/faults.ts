import { codeOf } from '../log';

// PostgreSQL's are: no connection, no resources, a shutdown or a statement's timeout (57), a lock's
// timeout (55P03), and an idle transaction's (25P03).
const OUTAGE_CODE =
  /^(08|53|57|55P03|25P03|ECONN|EPIPE|ETIMEDOUT|ENOTFOUND|EAI_AGAIN|E(HOST|NET)UNREACH|SQLITE_(BUSY|FULL|IOERR))/;
// pg gives these no code.
const OUTAGE_MESSAGE = /^(Connection terminated|timeout e|Client has encountered a connection)/;

export function isUniqueViolation(error: unknown): boolean {
  return /^(23505|SQLITE_CONSTRAINT_(UNIQUE|PRIMARYKEY))$/.test(codeOf(error) ?? '');
}

export function isDeadlock(error: unknown): boolean {
  return codeOf(error) === '40P01';
}

/** PostgreSQL cannot compare or store text that holds a NUL. */
export function isUnstorableText(error: unknown): boolean {
  return codeOf(error) === '22021';
}

/** Whether a store could not be reached, so that the same call may work later. */
export function isOutage(error: unknown): boolean {
  if (!(error instanceof Error)) return false;
  return OUTAGE_CODE.test(codeOf(error) ?? '') || OUTAGE_MESSAGE.test(error.message);
}
