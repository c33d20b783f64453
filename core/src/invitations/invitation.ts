import { instantSchema } from '../common/calendar';
import { choiceSchema } from '../food/choice';
import { circleLink, inviteLink } from '../groups/links';
import * as z from '../z';

/** All that a link with the right key shows to someone who is not in the group. */
export const invitationSchema = z.discriminatedUnion('stage', [
  z.object({
    stage: z.literal('open'),
    title: z.string(),
    inviter: z.nullable(z.string()),
    people: z.int(),
    spinAt: z.nullable(instantSchema),
  }),
  z.object({ stage: z.literal('spinning'), title: z.string() }),
  z.object({
    stage: z.literal('decided'),
    title: z.string(),
    /** Null if the pick went with a deleted account. */
    choice: z.nullable(choiceSchema),
    decidedAt: instantSchema,
  }),
  /** A wrong key, and a group that is locked, cancelled or over, all look alike. */
  z.object({ stage: z.literal('unavailable') }),
]);

export type Invitation = z.infer<typeof invitationSchema>;

export type InvitationLink =
  { kind: 'spin'; code: string; key?: string } | { kind: 'circle'; key: string };

/** The link's address in the app, and below `/api/invitations` that of its data. */
export function pathOf(link: InvitationLink): string {
  const key = encodeURIComponent(link.key ?? '');
  return link.kind === 'spin' ? inviteLink('', link.code, key) : circleLink('', key);
}
