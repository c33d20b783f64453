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
/** What "when everyone has picked" leaves for a change or a veto. */
export const COUNTDOWN_MS = 10_000;
/** How late a server that was down still spins. */
export const LATE_SPIN_MS = HOUR_MS;
export const HOST_AWAY_MS = HOUR_MS / 4;
/** Nobody takes over when a set time is this near. */
export const SPIN_NEAR_MS = HOUR_MS;
/** How long a result stays tonight's answer. */
export const ANSWER_SHOWN_MS = 8 * HOUR_MS;
export const KEPT_FOR_DAYS = 90;
/** Spins this close together count as the same day, even across midnight. */
export const SAME_MEAL_MS = 3 * HOUR_MS;
