import { typedText } from '../common/text';
import { labelSchema, refIdSchema, type Choice } from '../food/choice';
import { dietListSchema } from '../food/diets';
import * as z from '../z';
import { MAX_SEAT_NAME_LENGTH, MAX_TITLE_LENGTH } from './limits';

const OFFSET = 'The offset from UTC must be whole minutes, within 14 hours.';
const ON_OR_OFF = 'Say true or false.';

const titleSchema = typedText({ what: 'a title', max: MAX_TITLE_LENGTH });
const memberIdSchema = z.uuid('That is not a member of a group.');

export const newGroupSchema = z.object({
  title: titleSchema,
  oneVetoEach: z.optional(z.boolean(ON_OR_OFF)),
  /** Minutes ahead of UTC, which fixes where the group's day begins. */
  utcOffset: z.optional(z.int(OFFSET).check(z.gte(-840, OFFSET), z.lte(840, OFFSET))),
});

/** Whatever is left out stays as it was in the group before. */
export const repeatSchema = z.object({
  title: z.optional(titleSchema),
  lastWinnerSitsOut: z.optional(z.boolean(ON_OR_OFF)),
});

/** The host names a seat to act for the person in it. */
export const passSchema = z.object({ seatId: z.nullish(memberIdSchema) });

export const pickRequestSchema = z.extend(passSchema, {
  label: labelSchema,
  placeId: z.nullish(refIdSchema),
  recipeId: z.nullish(refIdSchema),
  cuisine: z.nullish(refIdSchema),
});

export const seatSchema = z.object({
  name: typedText({ what: 'a name', max: MAX_SEAT_NAME_LENGTH }),
});
export const vetoSchema = z.object({ pickId: z.uuid('That is not a pick.') });
export const sharedDietsSchema = z.object({ diets: dietListSchema });
export const lockSchema = z.object({ locked: z.boolean(ON_OR_OFF) });
export const namedMemberSchema = z.object({ memberId: memberIdSchema });

export const pollQuerySchema = z.object({
  after: z.optional(z.string().check(z.regex(/^\d{1,9}$/, '"after" must be a version number.'))),
});
export const groupListQuerySchema = z.object({
  cursor: z.optional(z.string().check(z.regex(/^\d{1,15}-\w{6}$/, 'That is not a cursor.'))),
});

export type NewGroup = z.infer<typeof newGroupSchema>;
export type RepeatRequest = z.infer<typeof repeatSchema>;
export type PickRequest = z.infer<typeof pickRequestSchema>;

export function pickRequestFor({ kind, label, refId }: Choice): PickRequest {
  return {
    label,
    placeId: kind === 'place' ? refId : undefined,
    recipeId: kind === 'recipe' ? refId : undefined,
    cuisine: kind === 'cuisine' ? refId : undefined,
  };
}
