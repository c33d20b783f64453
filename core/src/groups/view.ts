import type { Person } from '../accounts/user';
import {
  memberFor,
  membersWho,
  presentIn,
  sitOutApplies,
  slicesIn,
  statusOf,
  turnOf,
} from './group';
import type { Group, GroupPick, Member, Someone } from './group';
import { HOST_AWAY_MS, SAME_MEAL_MS } from './limits';
import { inviteLink } from './links';
import { isVetoed } from './picking';
import type { GroupSummary, LobbyMember, LobbyPick, UntimedState } from './state';

const DAY_MS = 86_400_000;

export type People = ReadonlyMap<string, Pick<Person, 'displayName' | 'avatarUrl'>>;

/** What it takes to show a group, beside the group itself. */
export interface Surroundings {
  people: People;
  /** Missing for a one-off, and once the circle has been deleted. */
  circle?: { id: string; hasOpenSpin: boolean };
  now: number;
}

export const instant = (time: number): string => new Date(time).toISOString();
export const instantOrNull = (time: number | null | undefined): string | null =>
  typeof time === 'number' ? instant(time) : null;

export function faceOf(
  { id, userId, seat }: Someone,
  people: People
): Pick<LobbyMember, 'id' | 'userId' | 'displayName' | 'avatarUrl'> {
  const account = people.get(userId ?? '');
  const displayName = seat?.name ?? account?.displayName ?? '';
  return { id, userId, displayName, avatarUrl: account?.avatarUrl ?? null };
}

export function namedAccount(
  userId: string,
  people: People
): { userId: string; displayName: string } {
  return { userId, displayName: people.get(userId)?.displayName ?? '' };
}

function nameById(group: Group, memberId: string | null, people: People): string | null {
  const member = group.members.find(({ id }) => id === memberId);
  return member ? faceOf(member, people).displayName : null;
}

/** In their owners' order, so that changing a pick moves no other slice. */
function slicesOf(group: Group): { pick: GroupPick; owner?: Member }[] {
  const last = Number.MAX_SAFE_INTEGER;
  return slicesIn(group)
    .map((pick) => ({ pick, owner: group.members.find(({ id }) => id === pick.memberId) }))
    .sort(
      (a, b) =>
        (a.owner?.position ?? last) - (b.owner?.position ?? last) ||
        (a.pick.id < b.pick.id ? -1 : 1)
    );
}

/** Counted by the circle's own clock, which a host cannot move. */
function spinOfDay(group: Group, now: number): number {
  const moment = group.revealAt ?? Math.min(Math.max(now, group.spinAt ?? now), group.closesAt);
  const dayAt = (time: number): number => Math.floor((time + group.utcOffset * 60_000) / DAY_MS);
  const sameDay = group.recentResults.filter(
    (time) => dayAt(time) === dayAt(moment) || moment - time < SAME_MEAL_MS
  );
  return sameDay.length + 1;
}

function lobbyMember(group: Group, member: Member, { people, now }: Surroundings): LobbyMember {
  return {
    ...faceOf(member, people),
    seatedBy: member.seat && namedAccount(member.seat.addedBy, people),
    turn: turnOf(group, member),
    diets: statusOf(group, now) === 'open' ? member.diets : [],
    hasVeto: group.oneVetoEach && !member.seat && !member.vetoSpent && member.standing === 'joined',
    earlierWins: member.earlierWins,
    guest: member.guest,
    hasStandIn: member.standIns.some(({ choice }) => !isVetoed(group, choice)),
    enteredBy: member.enteredBy ? namedAccount(member.enteredBy, people) : null,
  };
}

export function stateOf(group: Group, around: Surroundings, publicUrl: string): UntimedState {
  const { people, circle, now } = around;
  const status = statusOf(group, now);
  const isOpen = status === 'open';
  const members = presentIn(group).map((member) => lobbyMember(group, member, around));
  const sharedDiets = new Set(members.flatMap(({ diets }) => diets));

  return {
    id: group.id,
    code: group.code,
    inviteUrl: inviteLink(publicUrl, group.code, group.key),
    title: group.title,
    circleId: circle?.id ?? null,
    status,
    cancelled: group.cancelled,
    unanswered: group.unanswered,
    locked: group.locked,
    version: group.version,
    hostId: group.hostId,
    hostAwayAt: circle && isOpen ? instant(group.hostSeenAt + HOST_AWAY_MS) : null,
    takenOverFrom: nameById(group, group.takenOverFrom, people),
    spinAt: instantOrNull(group.spinAt),
    whenAllPicked: group.whenAllPicked,
    countdownEndsAt: instantOrNull(group.countdown?.endsAt),
    rules: { oneVetoEach: group.oneVetoEach, lastWinnerSitsOut: sitOutApplies(group) },
    members,
    invited: membersWho(group, 'invited')
      .filter(({ enteredBy }) => !enteredBy)
      .map((member) => ({ ...faceOf(member, people), earlierWins: member.earlierWins })),
    picks: slicesOf(group).map(({ pick: { choice, ...pick }, owner }): LobbyPick => ({
      ...choice,
      id: pick.id,
      memberId: pick.memberId,
      userId: owner?.userId ?? null,
      placeId: (choice.kind === 'place' && choice.refId) || null,
      recipeId: (choice.kind === 'recipe' && choice.refId) || null,
      clashes: pick.lacksDiets.filter((diet) => sharedDiets.has(diet)),
      standIn: pick.standIn,
      erased: pick.authorId === null,
    })),
    struck: group.picks
      .filter(({ struck }) => struck)
      .map(({ id, choice, memberId, struckBy }) => ({
        id,
        label: choice.label,
        memberId,
        struckBy: nameById(group, struckBy, people),
      })),
    resultPickId: group.resultPickId,
    revealAt: instantOrNull(group.revealAt),
    withoutWheel: group.withoutWheel,
    winnerIds: group.winnerIds,
    earlierSpins: group.earlierSpins,
    spinOfDay: spinOfDay(group, now),
    followUpOpen: !isOpen && circle?.hasOpenSpin === true,
    createdAt: instant(group.createdAt),
    closesAt: instant(group.closesAt),
  };
}

export const resultOf = ({ picks, resultPickId }: Group): GroupPick | undefined =>
  picks.find(({ id }) => id === resultPickId);

/** It holds the result back until the wheels have stopped. */
function revealedResult(
  group: Group,
  { people, now }: Surroundings,
  viewer: Member | undefined
): GroupSummary['result'] {
  const result = resultOf(group);
  if (!result || group.revealAt === null || group.revealAt > now) return null;
  const others = group.winnerIds.filter((id) => id !== result.memberId);
  return {
    choice: result.choice,
    pickedBy: nameById(group, result.memberId, people),
    alsoPickedBy: others.flatMap((id) => nameById(group, id, people) ?? []),
    mine: !!viewer && [result.memberId, ...others].includes(viewer.id),
    erased: result.authorId === null,
    withoutWheel: group.withoutWheel,
    decidedAt: instant(group.revealAt),
  };
}

/** A line in a list of groups. */
export function summaryOf(group: Group, around: Surroundings, viewerId: string): GroupSummary {
  const status = statusOf(group, around.now);
  const viewer = memberFor(group, viewerId);
  return {
    code: group.code,
    title: group.title,
    status,
    cancelled: group.cancelled,
    circleId: around.circle?.id ?? null,
    attended: viewer?.standing === 'joined' || viewer?.standing === 'invited',
    spinAt: instantOrNull(group.spinAt),
    hostName: around.people.get(group.hostId ?? '')?.displayName ?? null,
    memberCount: presentIn(group).length,
    awaitsMyPick: status === 'open' && !!viewer && turnOf(group, viewer) === 'choosing',
    spinOfDay: spinOfDay(group, around.now),
    result: revealedResult(group, around, viewer),
    createdAt: instant(group.createdAt),
  };
}
