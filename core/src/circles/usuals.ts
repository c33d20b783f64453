import type { Choice } from '../food/choice';
import { counterpartIn, pickOf, slicesIn } from '../groups/group';
import type { Act, Group, KnownChoice, Someone } from '../groups/group';
import { inDietOrder, isVetoed } from '../groups/picking';
import { groupRefusal } from '../groups/refusals';
import { gatherEqual } from '../groups/sameness';
import { memberWithId, requireInCircle, type Circle, type CircleMember } from './circle';
import { MAX_SUGGESTIONS, MAX_USUALS } from './limits';
import { circleRefusal } from './refusals';
import type { UsualsRequest } from './requests';

const distinct = (entries: KnownChoice[]): KnownChoice[] =>
  gatherEqual(entries).map(([{ choice, lacksDiets }]) => ({ choice, lacksDiets }));

/** Commonest first, and of those the latest, in its latest spelling. `picks` are newest first. */
function byHabit(picks: KnownChoice[]): KnownChoice[] {
  return gatherEqual(picks)
    .sort((a, b) => b.length - a.length)
    .map(([latest]) => latest);
}

/** What someone chose for themselves: no stand-in, and nothing entered on another's phone. */
function ownPicks(who: Someone, past: Group[]): KnownChoice[] {
  return past.flatMap((group) => {
    const member = counterpartIn(group, who);
    const pick = member && pickOf(group, member);
    return pick?.authorId && !pick.standIn && (who.seat || pick.authorId === who.userId)
      ? pick
      : [];
  });
}

/** What is pinned, then the habits of each list of finished spins in turn. Lists are newest first. */
export function usualsOf(
  who: Someone & { pinned?: KnownChoice[] },
  ...pasts: Group[][]
): KnownChoice[] {
  const habits = pasts.flatMap((past) => byHabit(ownPicks(who, past)));
  return distinct([...(who.pinned ?? []), ...habits]).slice(0, MAX_USUALS);
}

/** Only what was pinned or picked in this circle stands in, since all of it will see that. */
export const standInsOf = (member: CircleMember, past: Group[]): KnownChoice[] =>
  member.standIn ? usualsOf(member, past) : [];

export function suggestionsFrom(past: Group[]): KnownChoice[] {
  const picks = past.flatMap(slicesIn).filter(({ authorId }) => authorId);
  return byHabit(picks).slice(0, MAX_SUGGESTIONS);
}

/** The choices alone, without any that the spin has vetoed. */
export function offered(entries: KnownChoice[], spin?: Group): Choice[] {
  return entries.map(({ choice }) => choice).filter((choice) => !spin || !isVetoed(spin, choice));
}

/** Any member keeps a seat's usuals. Gives the member whom it changed. */
export function setUsuals(
  circle: Circle,
  act: Act,
  { seatId, standIn, diets }: Omit<UsualsRequest, 'usuals'>,
  pinned?: KnownChoice[]
): CircleMember {
  const self = requireInCircle(circle, act.userId);
  const member = seatId ? memberWithId(circle, seatId) : self;
  if (member !== self && !member.seat) throw groupRefusal('not_a_seat');
  if (member.seat && standIn) throw circleRefusal('seat_cannot_stand_in');
  if (pinned) Object.assign(member, { pinned: distinct(pinned), pinnedBy: act.userId });
  if (diets) member.diets = inDietOrder(diets);
  member.standIn = standIn ?? member.standIn;
  return member;
}
