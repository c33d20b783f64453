import type { Person } from '../accounts/user';
import { memberFor, membersWho, pickOf, sitsOut, statusOf } from './group';
import type { Group, GroupPick, Member } from './group';
import { inviteLink } from './links';
import { spinOfDay, spinsBefore, winsOf, type CircleSpin } from './repeat';
import type { GroupSummary, LobbyMember, LobbyPick, UntimedState } from './state';

/** What it takes to show a group, beside the group itself. */
export interface Surroundings {
  people: ReadonlyMap<string, Pick<Person, 'displayName' | 'avatarUrl'>>;
  circle: CircleSpin[];
  /** Whether any group of the circle is open. */
  circleOpen?: boolean;
  now: number;
}

const instant = (time: number): string => new Date(time).toISOString();

function nameOf({ seat, userId }: Member, { people }: Surroundings): string {
  return seat?.name ?? people.get(userId ?? '')?.displayName ?? '';
}

function nameById(group: Group, memberId: string | null, around: Surroundings): string | null {
  const member = group.members.find(({ id }) => id === memberId);
  return member ? nameOf(member, around) : null;
}

function turnOf(group: Group, member: Member): LobbyMember['turn'] {
  if (pickOf(group, member)) return 'picked';
  if (sitsOut(group, member)) return 'sittingOut';
  return member.passed ? 'passed' : 'choosing';
}

/** In their owners' order, so that changing a pick moves no other slice. */
function slicesOf(group: Group): { pick: GroupPick; owner?: Member }[] {
  const last = Number.MAX_SAFE_INTEGER;
  return group.picks
    .filter(({ struck }) => !struck)
    .map((pick) => ({ pick, owner: group.members.find(({ id }) => id === pick.memberId) }))
    .sort(
      (a, b) =>
        (a.owner?.position ?? last) - (b.owner?.position ?? last) ||
        (a.pick.id < b.pick.id ? -1 : 1)
    );
}

export function stateOf(group: Group, around: Surroundings, publicUrl: string): UntimedState {
  const status = statusOf(group, around.now);
  const earlier = spinsBefore(group, around.circle, around.now);
  const members = membersWho(group, 'joined').map((member): LobbyMember => ({
    id: member.id,
    userId: member.userId,
    displayName: nameOf(member, around),
    avatarUrl: around.people.get(member.userId ?? '')?.avatarUrl ?? null,
    seatedBy: member.seat && {
      userId: member.seat.addedBy,
      displayName: around.people.get(member.seat.addedBy)?.displayName ?? '',
    },
    turn: turnOf(group, member),
    diets: status === 'open' ? member.diets : [],
    hasVeto: group.oneVetoEach && !member.seat && !member.vetoSpent,
    earlierWins: winsOf(member, earlier),
    guest: false,
    hasStandIn: false,
    enteredBy: null,
  }));
  const sharedDiets = new Set(members.flatMap(({ diets }) => diets));

  return {
    id: group.id,
    code: group.code,
    inviteUrl: inviteLink(publicUrl, group.code),
    title: group.title,
    status,
    cancelled: group.cancelled,
    locked: group.locked,
    circleId: null,
    unanswered: false,
    hostAwayAt: null,
    takenOverFrom: null,
    spinAt: null,
    whenAllPicked: false,
    countdownEndsAt: null,
    withoutWheel: false,
    winnerIds: group.picks.flatMap(
      ({ id, memberId }) => (id === group.resultPickId && memberId) || []
    ),
    version: group.version,
    hostId: group.hostId,
    rules: { oneVetoEach: group.oneVetoEach, lastWinnerSitsOut: group.lastWinnerSitsOut },
    members,
    invited: membersWho(group, 'invited').map((member) => ({
      id: member.id,
      userId: member.userId,
      avatarUrl: null,
      displayName: nameOf(member, around),
      earlierWins: winsOf(member, earlier),
    })),
    picks: slicesOf(group).map(
      ({ pick: { id, memberId, choice, lacksDiets }, owner }): LobbyPick => ({
        ...choice,
        id,
        memberId,
        userId: owner?.userId ?? null,
        placeId: (choice.kind === 'place' && choice.refId) || null,
        recipeId: (choice.kind === 'recipe' && choice.refId) || null,
        standIn: false,
        erased: memberId === null,
        clashes: lacksDiets.filter((diet) => sharedDiets.has(diet)),
      })
    ),
    struck: group.picks
      .filter(({ struck }) => struck)
      .map(({ id, choice, memberId, struckBy }) => ({
        id,
        label: choice.label,
        memberId,
        struckBy: nameById(group, struckBy, around),
      })),
    resultPickId: group.resultPickId,
    revealAt: group.revealAt === null ? null : instant(group.revealAt),
    earlierSpins: earlier.length,
    spinOfDay: spinOfDay(group, earlier, around.now),
    followUpOpen: status !== 'open' && around.circleOpen === true,
    createdAt: instant(group.createdAt),
    closesAt: instant(group.closesAt),
  };
}

/** A line in someone's list of groups. It holds the result back until the wheels have stopped. */
export function summaryOf(group: Group, around: Surroundings, viewerId: string): GroupSummary {
  const status = statusOf(group, around.now);
  const viewer = memberFor(group, viewerId);
  const revealed = group.revealAt !== null && group.revealAt <= around.now;
  const result = revealed ? group.picks.find(({ id }) => id === group.resultPickId) : undefined;
  return {
    code: group.code,
    title: group.title,
    status,
    cancelled: group.cancelled,
    circleId: null,
    attended: true,
    spinAt: null,
    hostName: around.people.get(group.hostId ?? '')?.displayName ?? null,
    memberCount: membersWho(group, 'joined').length,
    awaitsMyPick: status === 'open' && !!viewer && turnOf(group, viewer) === 'choosing',
    spinOfDay: spinOfDay(group, spinsBefore(group, around.circle, around.now), around.now),
    result: result
      ? {
          choice: result.choice,
          pickedBy: nameById(group, result.memberId, around),
          alsoPickedBy: [],
          mine: result.memberId === viewer?.id,
          erased: result.memberId === null,
          withoutWheel: false,
          decidedAt: instant(group.revealAt ?? 0),
        }
      : null,
    createdAt: instant(group.createdAt),
  };
}
