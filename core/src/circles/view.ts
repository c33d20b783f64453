import { memberFor } from '../groups/group';
import { MIN_PEOPLE_TO_SIT_OUT } from '../groups/limits';
import { circleLink } from '../groups/links';
import { faceOf, instant, instantOrNull, namedAccount, type People } from '../groups/view';
import { openSpinOf, type Circle, type CircleMember } from './circle';
import { UPCOMING_SPINS } from './limits';
import { isPaused } from './schedule';
import type { CirclePerson, CircleState } from './state';

interface Viewing {
  viewerId: string;
  people: People;
  now: number;
  publicUrl: string;
}

/** The schedule's next times, with that of a spin which it has already opened. */
function upcomingOf(circle: Circle, now: number): number[] {
  if (!circle.schedule) return [];
  const open = openSpinOf(circle, now);
  const opened = open?.isScheduled && open.spinAt ? [open.spinAt] : [];
  return [...opened, ...circle.schedule.upcoming]
    .filter((time) => time > now)
    .slice(0, UPCOMING_SPINS);
}

function nextSpinOf(circle: Circle, now: number): number | undefined {
  const times = [openSpinOf(circle, now)?.spinAt ?? [], upcomingOf(circle, now)].flat();
  return times.sort((a, b) => a - b)[0];
}

export function circleStateOf(circle: Circle, viewing: Viewing): CircleState {
  const { viewerId, people, now, publicUrl } = viewing;
  const { schedule, rules } = circle;
  const counted = circle.members.filter(
    ({ id, standing }) => standing === 'joined' || id === circle.lastWinnerId
  );
  const someoneSitsOut = rules.lastWinnerSitsOut && counted.length >= MIN_PEOPLE_TO_SIT_OUT;
  const those = (standing: CircleMember['standing']): CirclePerson[] =>
    circle.members
      .filter((member) => member.standing === standing)
      .map((member) => ({
        ...faceOf(member, people),
        addedBy: member.seat?.addedBy ?? null,
        wins: member.wins,
        sitsOutNext: someoneSitsOut && member.id === circle.lastWinnerId,
      }));

  return {
    id: circle.id,
    name: circle.name,
    inviteUrl: circleLink(publicUrl, circle.key),
    ownerId: circle.ownerId ?? viewerId,
    timeZone: circle.timeZone,
    timeZoneGuessed: circle.timeZoneGuessed,
    rules,
    members: those('joined'),
    invited: those('invited'),
    removed:
      circle.ownerId === viewerId ? circle.barredIds.map((id) => namedAccount(id, people)) : [],
    spins: circle.spins,
    openCode: openSpinOf(circle, now)?.code ?? null,
    schedule: schedule && {
      weekdays: schedule.weekdays,
      time: schedule.time,
      hostId: schedule.hostId,
      paused: isPaused(circle),
    },
    nextSpinAt: instantOrNull(nextSpinOf(circle, now)),
    upcoming: upcomingOf(circle, now).map(instant),
  };
}

/** One account's own part in a circle, for their data export. It holds nobody else's words. */
export function exportedCircle(circle: Circle, userId: string): Record<string, unknown> {
  const { schedule, timeZone } = circle;
  const member = memberFor(circle, userId);
  const labels = ({ pinned }: CircleMember): string[] => pinned.map(({ choice }) => choice.label);
  const seats = circle.members.filter(({ seat }) => seat);
  return {
    id: circle.id,
    createdAt: instant(circle.createdAt),
    nameYouWrote: circle.nameAuthorId === userId ? circle.name : null,
    standing: circle.ownerId === userId ? 'owner' : (member?.standing ?? null),
    wins: member?.wins ?? 0,
    usuals: member ? labels(member) : [],
    letsUsualStandIn: member?.standIn ?? false,
    sharedDiets: member?.diets ?? [],
    scheduleYouSet:
      schedule?.hostId === userId
        ? { weekdays: schedule.weekdays, time: schedule.time, timeZone }
        : null,
    peopleYouAdded: seats.flatMap(({ seat, diets, wins }) =>
      seat?.addedBy === userId ? { name: seat.name, diets, wins } : []
    ),
    usualsYouSavedForOthers: seats.filter(({ pinnedBy }) => pinnedBy === userId).flatMap(labels),
  };
}
