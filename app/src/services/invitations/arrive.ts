import type { Destination } from '@meal-decider/core/accounts/destination';
import type { CircleState } from '@meal-decider/core/circles/state';
import { readCircleKey } from '@meal-decider/core/groups/links';
import {
  pathOf,
  type Invitation,
  type InvitationLink,
} from '@meal-decider/core/invitations/invitation';

import { openCircleSpin } from '~/api/circles';
import { joinGroup, makeMove } from '~/api/groups';
import { fetchCircles, fetchGroup, fetchInvitation, joinCircle } from '~/api/invitations';
import { serverCache } from '~/api/serverCache';
import { showFailure } from '~/hooks/kit/notices';
import { refreshGroups } from '~/services/groups/groupQueries';
import { isRefusal } from '~/utils/failure';
import { serverUrl } from '~/utils/serverUrl';

import { forgetPick, keptPickAt } from './keptPick';

export type Screen =
  { name: 'Lobby'; params: { code: string } } | { name: 'Circle'; params: { id: string } };

const lobby = (code: string): Screen => ({ name: 'Lobby', params: { code } });

export const invitationQuery = (
  link: InvitationLink
): { queryKey: string[]; queryFn(): Promise<Invitation> } => ({
  queryKey: ['invitation', pathOf(link)],
  queryFn: () => fetchInvitation(link),
});

/** False if the server said no for good. Any other failure is worth another try, and is thrown. */
async function isAccepted(
  call: Promise<unknown>,
  onRefusal?: (error: unknown) => void
): Promise<boolean> {
  try {
    await call;
    return true;
  } catch (error) {
    if (!isRefusal(error) || error.status >= 500) throw error;
    onRefusal?.(error);
    return false;
  }
}

/** The lobby itself explains a refusal to join. */
async function placePick(code: string, { pick }: Destination): Promise<void> {
  if (pick === undefined || !(await isAccepted(joinGroup(code)))) return;
  const move = pick === null ? makeMove(code, 'pass', {}) : makeMove(code, 'pick', { label: pick });
  await isAccepted(move, showFailure);
}

async function enterSpin(
  link: InvitationLink & { kind: 'spin' },
  kept: Destination | null
): Promise<Screen | null> {
  if (kept) await placePick(link.code, kept);
  const { stage } = await serverCache().fetchQuery(invitationQuery(link));
  const isOver = stage === 'spinning' || stage === 'decided';
  return !isOver || (await isAccepted(fetchGroup(link.code))) ? lobby(link.code) : null;
}

async function enterCircle(link: InvitationLink, kept: Destination | null): Promise<Screen | null> {
  const url = serverUrl(pathOf(link));
  const isLinked = ({ inviteUrl }: CircleState): boolean =>
    readCircleKey(inviteUrl) === readCircleKey(url);
  const circle = kept ? await joinCircle(url) : (await fetchCircles()).find(isLinked);
  if (!circle) return null;
  const code = circle.openCode ?? (kept?.pick && (await openCircleSpin(circle.id)).code);
  if (!code) return { name: 'Circle', params: { id: circle.id } };
  if (kept) await placePick(code, kept);
  return lobby(code);
}

/**
 * Takes a signed-in person through a link, and places the pick that was kept for it. Null if the
 * invitation is all that they get: a result that they missed, or a circle that takes a tap to join.
 */
export async function arrive(link: InvitationLink): Promise<Screen | null> {
  const kept = await keptPickAt(pathOf(link));
  const entering = link.kind === 'spin' ? enterSpin(link, kept) : enterCircle(link, kept);
  await isAccepted(entering);
  if (kept) await forgetPick();
  refreshGroups();
  return entering;
}
