import { instantSchema } from '../common/calendar';
import * as z from '../z';

/** What other people may see of an account. */
export const personSchema = z.object({
  id: z.uuid(),
  handle: z.string(),
  displayName: z.string(),
  avatarUrl: z.nullable(z.string()),
});

/** An account as its owner sees it. */
export const userSchema = z.extend(personSchema, {
  email: z.string(),
  hasPassword: z.boolean(),
  dietPrefs: z.array(z.string()),
  currency: z.nullable(z.string()),
  createdAt: instantSchema,
});

export type Person = z.infer<typeof personSchema>;
export type User = z.infer<typeof userSchema>;
