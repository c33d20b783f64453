import * as z from '../z';
import { holdingCountSchema } from './request';

/** Enough for the 5,000 photos that an account may hold, at their usual size. */
export const MAX_IMPORT_GIGABYTES = 2;
export const MAX_IMPORT_BYTES = MAX_IMPORT_GIGABYTES * 1e9;
export const IMPORT_TOO_LARGE = `That file is too large: an import takes at most ${MAX_IMPORT_GIGABYTES} GB.`;

export const importReportSchema = z.object({
  /** What was added or brought up to date; in a preview, what would be. */
  imported: z.array(
    z.pick(holdingCountSchema, { key: true, part: true, count: true, inWords: true })
  ),
  /** Such as `{what: "3 posts, 1 tip", why: "…"}`, one for each reason. */
  leftOut: z.array(z.object({ what: z.string(), why: z.string() })),
  notes: z.array(z.string()),
});

export type ImportReport = z.infer<typeof importReportSchema>;
