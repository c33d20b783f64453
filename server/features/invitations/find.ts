import { readCode } from '@meal-decider/core/groups/code';
import { readCircleKey } from '@meal-decider/core/groups/links';
import type { Invitation, InvitationLink } from '@meal-decider/core/invitations/invitation';

import type { Db } from '../../platform/database/tables';
import { circleInvitation, spinInvitation } from '../groups/invitation';

const iso = (time: number): string => new Date(time).toISOString();

export async function findInvitation(db: Db, link: InvitationLink): Promise<Invitation> {
  const key = link.key && readKey(link.key);
  const found =
    key &&
    (await (link.kind === 'spin' ? spinInvitation(db, link.code, key) : circleInvitation(db, key)));
  if (!found) return { stage: 'unavailable' };

  const { title, inviter, people, spinAt, result } = found;
  if (!result)
    return { stage: 'open', title, inviter, people, spinAt: spinAt ? iso(spinAt) : null };
  // Nobody hears the result before the members' wheels have stopped.
  if (result.revealAt > Date.now()) return { stage: 'spinning', title };
  const choice = result.erased ? null : result.choice;
  return { stage: 'decided', title, choice, decidedAt: iso(result.revealAt) };
}

/** A chat may have taken the full stop after a link for a part of it. */
const readKey = (text: string): string | null => readCircleKey(`/circle/${text}`);

/** Null for a code that cannot be one. */
export function spinLinkOf(typedCode: string, key: unknown): InvitationLink | null {
  const code = readCode(typedCode);
  return code === null ? null : { kind: 'spin', code, key: String(key ?? '') };
}
