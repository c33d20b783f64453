const HOUR_MS = 3_600_000;

/** People in a group, seats included. */
export const MAX_MEMBERS = 20;
/** Everyone a group remembers, with those who left or were removed. */
export const MAX_VISITORS = 100;
export const MIN_PICKS = 2;
export const MIN_PEOPLE_TO_SIT_OUT = 3;
export const MAX_TITLE_LENGTH = 40;
export const MAX_SEAT_NAME_LENGTH = 30;

/** How long a poll is held when nothing changes. */
export const HOLD_MS = 2000;
export const REVEAL_DELAY_MS = 2500;
export const OPEN_FOR_MS = 24 * HOUR_MS;
export const KEPT_FOR_DAYS = 90;
/** Spins this close together count as the same day, even across midnight. */
export const SAME_MEAL_MS = 3 * HOUR_MS;
