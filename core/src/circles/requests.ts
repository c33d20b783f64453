import { typedText } from '../common/text';
import { dietListSchema } from '../food/diets';
import { MAX_TITLE_LENGTH } from '../groups/limits';
import * as fields from '../groups/requests';
import * as z from '../z';
import { MAX_USUALS } from './limits';

const WEEKDAYS = 'Choose weekdays from 1 (Monday) to 7 (Sunday).';
const TIME = 'Give the time as hours and minutes, such as 18:00.';

const nameSchema = typedText({ what: 'a name', max: MAX_TITLE_LENGTH });
const rules = {
  oneVetoEach: z.optional(fields.switchSchema),
  lastWinnerSitsOut: z.optional(fields.switchSchema),
  whenAllPicked: z.optional(fields.switchSchema),
};

export const newCircleSchema = z.object({
  name: nameSchema,
  timeZone: fields.timeZoneSchema,
  requestId: fields.requestIdSchema,
  ...rules,
});

/** Whatever is left out stays as it is. */
export const circleChangeSchema = z.object({
  name: z.optional(nameSchema),
  timeZone: z.optional(fields.timeZoneSchema),
  ...rules,
});

export const joinCircleSchema = z.object({ inviteUrl: z.string('Give the circle’s link.') });

/** Your own, or with `seatId` a seat's. Whatever is left out stays as it is. */
export const usualsSchema = z.object({
  usuals: z.optional(
    z
      .array(fields.namedChoiceSchema, 'Send the usuals as a list.')
      .check(z.maxLength(MAX_USUALS, `Pin at most ${MAX_USUALS} usuals.`))
  ),
  standIn: z.optional(fields.switchSchema),
  diets: z.optional(dietListSchema),
  seatId: z.nullish(fields.memberIdSchema),
});

export const scheduleSchema = z.object({
  weekdays: z
    .array(z.int(WEEKDAYS).check(z.gte(1, WEEKDAYS), z.lte(7, WEEKDAYS)), WEEKDAYS)
    .check(z.minLength(1, WEEKDAYS), z.maxLength(7, WEEKDAYS)),
  time: z.string(TIME).check(z.trim(), z.regex(/^([01]?\d|2[0-3]):[0-5]\d$/, TIME)),
});

export type NewCircle = z.infer<typeof newCircleSchema>;
export type CircleChange = z.infer<typeof circleChangeSchema>;
export type UsualsRequest = z.infer<typeof usualsSchema>;
export type ScheduleRequest = z.infer<typeof scheduleSchema>;
