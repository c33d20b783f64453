const HOUR_MS = 3_600_000;

export const MAX_CIRCLES = 100;
export const MAX_USUALS = 8;
export const MAX_SUGGESTIONS = 60;
/** Usuals are learnt from this many of the latest spins. */
export const SPINS_REMEMBERED = 30;
export const UNUSED_FOR_DAYS = 365;

export const OPENS_BEFORE_MS = 6 * HOUR_MS;
export const UNANSWERED_TO_PAUSE = 3;
export const UPCOMING_SPINS = 14;
export const REMIND_BEFORE_MS = HOUR_MS / 2;
