import { drawIndex, randomUuid } from '../common/random';
import type { Choice } from '../food/choice';
import { DIETS, type Diet } from '../food/diets';
import { endLobby, enforceSitOut, pickOf, sitsOut, slicesIn, turnOf, withdrawPick } from './group';
import type { Act, Group, GroupPick, KnownChoice, Member, Moment } from './group';
import { memberInLobby, namedMember, requireHost, requireOpen, requireViewer } from './guards';
import { MIN_PICKS, REVEAL_DELAY_MS } from './limits';
import { groupRefusal } from './refusals';
import type { OnBehalf } from './requests';
import { sameChoice } from './sameness';

/**
 * Whom an answer is for. A seat is with whoever added it, so they can still answer for it when
 * someone else hosts. The host answers for an account only until it has answered for itself.
 */
function chooser(group: Group, act: Act, { seatId, forMemberId }: OnBehalf): Member {
  const self = requireViewer(group, act.userId);
  requireOpen(group, act.now);
  const memberId = seatId ?? forMemberId;
  if (!memberId || memberId === self.id) return self;
  const member = namedMember(group, memberId);
  if (seatId && !member.seat) throw groupRefusal('not_a_seat');
  if (member.seat?.addedBy !== act.userId) requireHost(group, act.userId);
  const answered = ['picked', 'passed'].includes(turnOf(group, member));
  if (!member.seat && answered && !member.enteredBy) throw groupRefusal('own_answer');
  return member;
}

/** Clears the way for a new answer. Someone who is invited joins by giving their own. */
function beginAnswer(group: Group, member: Member, { userId }: Act): void {
  withdrawPick(group, member);
  member.passed = false;
  member.enteredBy = member.seat || member.userId === userId ? null : userId;
  if (member.userId === userId) member.standing = 'joined';
  enforceSitOut(group);
}

export const isVetoed = (group: Group, choice: Choice): boolean =>
  group.picks.some((pick) => pick.struck && sameChoice(pick.choice, choice));

export function addPick(
  group: Group,
  { choice, lacksDiets }: KnownChoice,
  origin: Pick<GroupPick, 'memberId' | 'authorId' | 'standIn'>,
  { fill }: Moment
): void {
  const id = randomUuid(fill);
  group.picks.push({ id, choice, lacksDiets, ...origin, struck: false, struckBy: null });
}

export function pick(group: Group, act: Act, known: KnownChoice, onBehalf: OnBehalf = {}): void {
  const member = chooser(group, act, onBehalf);
  if (sitsOut(group, member)) throw groupRefusal('sitting_out');
  if (isVetoed(group, known.choice)) throw groupRefusal('pick_struck');
  const current = pickOf(group, member);
  const { label, refId } = known.choice;
  const isRepeat = current?.choice.label === label && current.choice.refId === refId;
  if (isRepeat && current.authorId === act.userId) return;

  // A changed pick gets a new id, so that a veto aimed at the old one cannot hit it.
  beginAnswer(group, member, act);
  addPick(group, known, { memberId: member.id, authorId: act.userId, standIn: false }, act);
}

/** Picks one of the dishes that suit every shared diet, and are neither vetoed nor on the wheel. */
export function surprise(
  group: Group,
  act: Act,
  dishes: readonly (KnownChoice & { suits: readonly string[] })[],
  onBehalf: OnBehalf = {}
): void {
  chooser(group, act, onBehalf);
  const shared = group.members.flatMap(({ diets }) => diets);
  const left = dishes.filter(({ suits }) => shared.every((diet) => suits.includes(diet)));
  while (left.length > 0) {
    const [dish] = left.splice(drawIndex(left.length, act.fill), 1);
    if (!dish || group.picks.some(({ choice }) => sameChoice(choice, dish.choice))) continue;
    return pick(group, act, dish, onBehalf);
  }
  throw groupRefusal('no_surprise');
}

/** "Anything is fine": no slice, and nobody waits for them. */
export function pass(group: Group, act: Act, onBehalf: OnBehalf = {}): void {
  const member = chooser(group, act, onBehalf);
  beginAnswer(group, member, act);
  member.passed = true;
}

/** Strikes a pick and every pick equal to it: one left on the wheel would undo the veto. */
export function veto(group: Group, act: Act, pickId: string): void {
  const member = memberInLobby(group, act);
  if (!group.oneVetoEach) throw groupRefusal('no_vetoes');
  const target = group.picks.find(({ id }) => id === pickId);
  if (target?.struckBy === member.id) return;
  if (member.vetoSpent) throw groupRefusal('veto_spent');
  if (!target || target.struck) throw groupRefusal('pick_gone');
  if (target.memberId === member.id) throw groupRefusal('own_pick');

  member.vetoSpent = true;
  for (const other of slicesIn(group)) {
    if (!sameChoice(other.choice, target.choice)) continue;
    other.struck = true;
    other.struckBy = member.id;
  }
}

export const inDietOrder = (diets: readonly Diet[]): Diet[] =>
  DIETS.filter((diet) => diets.includes(diet));

/** Your own or a seat's. An empty list stops sharing. */
export function shareDiets(group: Group, act: Act, diets: Diet[], seatId?: string | null): void {
  chooser(group, act, { seatId }).diets = inDietOrder(diets);
}

/** Stores the result: the only pick as it is, or one drawn from several. */
export function decide(group: Group, { now, fill }: Moment): void {
  const slices = slicesIn(group);
  const result = slices[drawIndex(slices.length, fill)];
  const withoutWheel = slices.length < MIN_PICKS;
  const equal = slices.filter(({ choice }) => result && sameChoice(choice, result.choice));
  group.resultPickId = result?.id ?? null;
  group.withoutWheel = withoutWheel;
  group.winnerIds = withoutWheel ? [] : equal.flatMap(({ memberId }) => memberId ?? []);
  group.revealAt = withoutWheel ? now : now + REVEAL_DELAY_MS;
  endLobby(group);
}

/** Draws the winner once. A repeated call leaves the first result standing. */
export function spin(group: Group, act: Act): void {
  requireHost(group, act.userId);
  if (group.resultPickId !== null) return;
  requireOpen(group, act.now);
  if (slicesIn(group).length < MIN_PICKS) throw groupRefusal('too_few_picks');
  decide(group, act);
}

/** Takes the only pick as the result. It is named, since another may have come meanwhile. */
export function goWith(group: Group, act: Act, pickId: string): void {
  requireHost(group, act.userId);
  if (group.resultPickId === pickId) return;
  requireOpen(group, act.now);
  const [only, ...others] = slicesIn(group);
  if (only?.id !== pickId || others.length > 0) throw groupRefusal('not_the_only_pick');
  decide(group, act);
}
