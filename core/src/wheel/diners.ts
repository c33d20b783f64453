// Pass the phone: who eats together, and what each of them tends to pick.
import { Refusal } from '../common/refusal';
import { foldText, typedText } from '../common/text';
import { choiceSchema, type Choice } from '../food/choice';
import { distinctChoices } from '../food/suggestions';
import * as z from '../z';

export const MIN_DINERS = 2;
export const MAX_DINERS = 12;
const USUALS_KEPT = 3;

/** Stands in History where a wheel's id would. */
export const PASS_THE_PHONE_ID = '00000000-0000-4000-8000-000000000005';

export const dinerNameSchema = typedText({ what: 'a name', max: 20 });

export const dinersSchema = z.array(
  z.object({
    name: dinerNameSchema,
    isEating: z.boolean(),
    /** Latest first. */
    usuals: z.array(choiceSchema),
  })
);

export type Diner = z.infer<typeof dinersSchema>[number];

/** Adds someone at the end. A name that is known already has that person eat again. */
export function withDiner(diners: readonly Diner[], name: string): Diner[] {
  const known = diners.find((diner) => foldText(diner.name) === foldText(name));
  if (known?.isEating) {
    throw new Refusal(400, 'diner_exists', `${known.name} is in already. Try another name.`);
  }
  if (known) return diners.map((diner) => (diner === known ? { ...diner, isEating: true } : diner));
  if (diners.length >= MAX_DINERS) {
    throw new Refusal(400, 'too_many_diners', `One phone goes round ${MAX_DINERS} people at most.`);
  }
  return [...diners, { name, isEating: true, usuals: [] }];
}

export function withPicks(
  diners: readonly Diner[],
  picks: readonly { name: string; choice: Choice }[]
): Diner[] {
  return diners.map((diner) => {
    const picked = picks.filter(({ name }) => name === diner.name).map(({ choice }) => choice);
    return { ...diner, usuals: distinctChoices([...picked, ...diner.usuals], USUALS_KEPT) };
  });
}
