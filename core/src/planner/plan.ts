import { daySchema, daysOfWeek, type Day } from '../common/calendar';
import { typedText } from '../common/text';
import { choiceSchema, type Choice } from '../food/choice';
import { servingsSchema } from '../recipes/recipe';
import * as z from '../z';

export const MEALS = ['breakfast', 'lunch', 'dinner'] as const;
export type Meal = (typeof MEALS)[number];

/** For a meal with no recipe to say how many it serves. */
export const USUAL_SERVINGS = 2;
const DAY_INDEX = 'A menu’s days run from 0 (Monday) to 6 (Sunday).';

const plannedMealSchema = z.extend(choiceSchema, {
  kind: z.enum(['recipe', 'text', 'place'], 'A slot takes a recipe, a place or text.'),
  meal: z.enum(MEALS, 'Choose breakfast, lunch or dinner.'),
  servings: servingsSchema,
});

export const planSlotSchema = z.extend(plannedMealSchema, { date: daySchema });

export const menuNameSchema = typedText({ what: 'a name', max: 40 });
export const menuSchema = z.object({
  name: menuNameSchema,
  slots: z
    .array(
      z.extend(plannedMealSchema, {
        dayIndex: z.int(DAY_INDEX).check(z.gte(0, DAY_INDEX), z.lte(6, DAY_INDEX)),
      })
    )
    .check(
      z.minLength(1, 'Plan a meal before saving the week.'),
      z.maxLength(7 * MEALS.length, 'A menu holds one week.')
    ),
});

export type PlanSlot = z.infer<typeof planSlotSchema>;
export type Menu = z.infer<typeof menuSchema>;

export interface SlotTime {
  date: Day;
  meal: Meal;
}

export function slotId({ date, meal }: SlotTime): string {
  return `${date}:${meal}`;
}

export function slotAt(slots: readonly PlanSlot[], { date, meal }: SlotTime): PlanSlot | undefined {
  return slots.find((slot) => slot.date === date && slot.meal === meal);
}

export function timesOfWeek(monday: Day): SlotTime[] {
  return daysOfWeek(monday).flatMap((date) => MEALS.map((meal) => ({ date, meal })));
}

/** A cuisine has no ingredients and no address, so it is planned as plain text. */
export function slotFor(choice: Choice, { date, meal }: SlotTime, servings: number): PlanSlot {
  const { kind, label } = choice;
  return kind === 'cuisine'
    ? { kind: 'text', label, date, meal, servings }
    : { ...choice, kind, date, meal, servings };
}

export function recipeIdOf({ kind, refId }: Pick<Choice, 'kind' | 'refId'>): string | undefined {
  return kind === 'recipe' && refId ? refId : undefined;
}
