import { labelSchema } from '../food/choice';
import * as z from '../z';

// A second slash or a backslash would make a browser read the rest as another host.
const PATH_IN_APP = /^\/(?!\/)[\w\-.~%!$&'()*+,;=:@/?]{0,300}$/;

/** Where someone was going when they were asked to sign in. A mailed link carries on to it. */
export const destinationSchema = z.object({
  path: z.string().check(z.regex(PATH_IN_APP, 'A link can only lead to a page of this app.')),
  /** What they chose at an invitation: a meal, or null for "Anything is fine". */
  pick: z.optional(z.nullable(labelSchema)),
});

export type Destination = z.infer<typeof destinationSchema>;
