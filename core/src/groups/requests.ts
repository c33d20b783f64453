import { typedText } from '../common/text';
import { labelSchema, refIdSchema, type Choice } from '../food/choice';
import { dietListSchema } from '../food/diets';
import * as z from '../z';
import { MAX_SEAT_NAME_LENGTH, MAX_TITLE_LENGTH } from './limits';

const OFFSET = 'The offset from UTC must be whole minutes, within 14 hours.';
const ZONE = 'Give a time zone, such as Europe/Berlin.';

const titleSchema = typedText({ what: 'a title', max: MAX_TITLE_LENGTH });
export const switchSchema = z.boolean('Say true or false.');
export const memberIdSchema = z.uuid('That is not a member of a group.');
export const timeZoneSchema = z.string(ZONE).check(z.trim(), z.maxLength(64, ZONE));
/** Sent again with the same id, a request gives what it made the first time. */
export const requestIdSchema = z.optional(z.uuid('A request’s id is a UUID.'));

/** Whatever is left out stays as it is, and a null time is none. */
export const timerSchema = z.object({
  spinAt: z.nullish(
    z.iso.datetime({ offset: true, error: 'Give the time in ISO 8601 form, with its zone.' })
  ),
  whenAllPicked: z.optional(switchSchema),
});

export const newGroupSchema = z.extend(timerSchema, {
  title: titleSchema,
  oneVetoEach: z.optional(switchSchema),
  /** Minutes ahead of UTC, which fixes where the group's day begins. */
  utcOffset: z.optional(z.int(OFFSET).check(z.gte(-840, OFFSET), z.lte(840, OFFSET))),
  requestId: requestIdSchema,
});

/** Whatever is left out stays as it was. The zone is for the circle that this may make. */
export const repeatSchema = z.object({
  title: z.optional(titleSchema),
  lastWinnerSitsOut: z.optional(switchSchema),
  timeZone: z.optional(timeZoneSchema),
});

/** Whom an answer is for, if not the caller: a seat, or a member who is at the host's phone. */
export const passSchema = z.object({
  seatId: z.nullish(memberIdSchema),
  forMemberId: z.nullish(memberIdSchema),
});

const namedChoice = {
  label: labelSchema,
  placeId: z.nullish(refIdSchema),
  recipeId: z.nullish(refIdSchema),
  cuisine: z.nullish(refIdSchema),
};
export const namedChoiceSchema = z.object(namedChoice);
export const pickRequestSchema = z.extend(passSchema, namedChoice);

export const seatSchema = z.object({
  name: typedText({ what: 'a name', max: MAX_SEAT_NAME_LENGTH }),
  /** In a circle's spin: here this once, and not kept in the circle. */
  guest: z.optional(switchSchema),
});
export const namedPickSchema = z.object({ pickId: z.uuid('That is not a pick.') });
export const sharedDietsSchema = z.object({
  diets: dietListSchema,
  seatId: z.nullish(memberIdSchema),
});
export const lockSchema = z.object({ locked: switchSchema });
export const namedMemberSchema = z.object({ memberId: memberIdSchema });

export const pollQuerySchema = z.object({
  after: z.optional(z.string().check(z.regex(/^\d{1,9}$/, '"after" must be a version number.'))),
});
export const groupListQuerySchema = z.object({
  cursor: z.optional(z.string().check(z.regex(/^\d{1,15}-\w{6}$/, 'That is not a cursor.'))),
});

export type NewGroup = z.infer<typeof newGroupSchema>;
export type RepeatRequest = z.infer<typeof repeatSchema>;
export type TimerRequest = z.infer<typeof timerSchema>;
export type OnBehalf = z.infer<typeof passSchema>;
export type SeatRequest = z.infer<typeof seatSchema>;
export type NamedChoice = z.infer<typeof namedChoiceSchema>;
export type PickRequest = z.infer<typeof pickRequestSchema>;

export function pickRequestFor({ kind, label, refId }: Choice): PickRequest {
  return {
    label,
    placeId: kind === 'place' ? refId : undefined,
    recipeId: kind === 'recipe' ? refId : undefined,
    cuisine: kind === 'cuisine' ? refId : undefined,
  };
}
