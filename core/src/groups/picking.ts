import { drawIndex, randomUuid } from '../common/random';
import { DIETS, type Diet } from '../food/diets';
import { pickOf, sitsOut, withdrawPick } from './group';
import type { Act, Group, GroupPick, Member } from './group';
import { joinedMember, memberInLobby, requireHost, requireOpen } from './guards';
import { MIN_PICKS, REVEAL_DELAY_MS } from './limits';
import { groupRefusal } from './refusals';
import { sameChoice } from './sameness';

/** A choice, with what the server knows about it. */
export type KnownChoice = Pick<GroupPick, 'choice' | 'lacksDiets'>;

/** A seat is with whoever added it, so they can still pick for it when someone else hosts. */
function chooser(group: Group, act: Act, seatId?: string | null): Member {
  const self = memberInLobby(group, act);
  if (!seatId) return self;
  const member = joinedMember(group, seatId);
  if (!member.seat) throw groupRefusal('not_a_seat');
  if (member.seat.addedBy !== act.userId) requireHost(group, act.userId);
  return member;
}

export function pick(group: Group, act: Act, known: KnownChoice, seatId?: string | null): void {
  const member = chooser(group, act, seatId);
  if (sitsOut(group, member)) throw groupRefusal('sitting_out');
  if (group.picks.some(({ struck, choice }) => struck && sameChoice(choice, known.choice))) {
    throw groupRefusal('pick_struck');
  }
  const current = pickOf(group, member)?.choice;
  if (current?.label === known.choice.label && current.refId === known.choice.refId) return;

  // A changed pick gets a new id, so that a veto aimed at the old one cannot hit it.
  withdrawPick(group, member);
  member.passed = false;
  group.picks.push({
    ...known,
    id: randomUuid(act.fill),
    memberId: member.id,
    authorId: act.userId,
    struck: false,
    struckBy: null,
  });
}

/** "Anything is fine": no slice, and nobody waits for them. */
export function pass(group: Group, act: Act, seatId?: string | null): void {
  const member = chooser(group, act, seatId);
  withdrawPick(group, member);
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
  for (const other of group.picks) {
    if (other.struck || !sameChoice(other.choice, target.choice)) continue;
    other.struck = true;
    other.struckBy = member.id;
  }
}

/** An empty list stops sharing. */
export function shareDiets(group: Group, act: Act, diets: Diet[]): void {
  memberInLobby(group, act).diets = DIETS.filter((diet) => diets.includes(diet));
}

/** Draws the winner once. A repeated call leaves the first result standing. */
export function spin(group: Group, act: Act): void {
  requireHost(group, act.userId);
  if (group.resultPickId !== null) return;
  requireOpen(group, act.now);
  const slices = group.picks.filter(({ struck }) => !struck);
  if (slices.length < MIN_PICKS) throw groupRefusal('too_few_picks');

  group.resultPickId = slices[drawIndex(slices.length, act.fill)]?.id ?? null;
  group.revealAt = act.now + REVEAL_DELAY_MS;
  // Diets were shared to warn before the spin, so they are not kept beyond it.
  for (const member of group.members) member.diets = [];
}
