import * as z from '../z';

/** Reports from this many different accounts hide a thing until it is reviewed. */
export const REPORTS_TO_HIDE = 3;

const REPORT_KINDS = ['post', 'tip'] as const;
export type ReportKind = (typeof REPORT_KINDS)[number];

export const reportSchema = z.object({
  kind: z.enum(REPORT_KINDS, 'Only posts and tips can be reported.'),
  id: z.uuid('That is not the id of a post or tip.'),
});

export type Report = z.infer<typeof reportSchema>;
