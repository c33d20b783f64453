import { daySchema, instantSchema } from '../common/calendar';
import { typedText } from '../common/text';
import { choiceSchema } from '../food/choice';
import { defineCollection, type AnyCollection } from '../sync/collection';
import * as z from '../z';

export const MAX_WHEEL_NAME_LENGTH = 40;
export const wheelNameSchema = typedText({ what: 'a name', max: MAX_WHEEL_NAME_LENGTH });

const idSchema = z.uuid('That is not an id.').check(z.toLowerCase());

const optionSchema = z.extend(choiceSchema, {
  wheelId: idSchema,
  position: z.int('A position must be a whole number.'),
  /** "Not tonight": the day on which it is back on the wheel. */
  asideUntil: z.optional(daySchema),
  /** Put there by a starter, whose next refill may replace it. */
  suggested: z.optional(z.boolean()),
});

/** It keeps its own copy of the choice, so that history outlives edits and deletions. */
const spinResultSchema = z.object({
  wheelId: idSchema,
  optionId: idSchema,
  choice: choiceSchema,
  spunAt: instantSchema,
});

export type WheelOption = z.infer<typeof optionSchema>;
export type SpinResult = z.infer<typeof spinResultSchema>;

export const wheels = defineCollection({
  name: 'wheels',
  noun: ['Wheel', 'Wheels'],
  part: 'wheels',
  schema: z.object({ name: wheelNameSchema }),
  describe: ({ name }) => name,
});

export const wheelOptions = defineCollection({
  name: 'wheelOptions',
  noun: ['Wheel option', 'Wheel options'],
  part: 'wheels',
  schema: optionSchema,
  partitionOf: ({ wheelId }) => wheelId,
  describe: ({ label }) => label,
});

export const spinResults = defineCollection({
  name: 'spinResults',
  noun: ['Spin result', 'Spin results'],
  part: 'wheels',
  schema: spinResultSchema,
  partitionOf: ({ spunAt }) => spunAt.slice(0, 'YYYY-MM'.length),
  describe: ({ choice }) => choice.label,
});

export const WHEEL_COLLECTIONS: AnyCollection[] = [wheels, wheelOptions, spinResults];
