import type { Choice } from '../food/choice';
import { MAX_MEMBERS, MIN_PEOPLE_TO_SIT_OUT, MIN_PICKS } from './limits';
import { sameChoice } from './sameness';
import type { LobbyMember, LobbyPick, UntimedState } from './state';

export interface Odds {
  slices: number;
  of: number;
}

export interface Outcome {
  pick: LobbyPick;
  index: number;
  /** Missing when the pick was a former member's. */
  owner?: LobbyMember;
  odds: Odds;
}

/** What a viewer may do about one member's row. */
export interface RowPowers {
  choose: boolean;
  veto: boolean;
  remove: boolean;
  handOver: boolean;
}

export function choiceOf({ kind, label, refId, place }: LobbyPick): Choice {
  return { kind, label, refId, ...(place && { place }) };
}

/** Equal picks keep a slice each, so their odds add up. Blanked picks equal nothing. */
export function oddsOf({ picks }: UntimedState, pick: LobbyPick): Odds {
  const equal = picks.filter(
    (other) => other === pick || (other.memberId && pick.memberId && sameChoice(other, pick))
  );
  return { slices: equal.length, of: picks.length };
}

export function outcomeOf(state: UntimedState): Outcome | null {
  const index = state.picks.findIndex(({ id }) => id === state.resultPickId);
  const pick = state.picks[index];
  if (!pick) return null;
  const owner = state.members.find(({ id }) => id === pick.memberId);
  return { pick, index, owner, odds: oddsOf(state, pick) };
}

/** The names of those whom a spin now would leave out. */
export function stillAwaited({ members, invited }: UntimedState): string[] {
  return [...members.filter(({ turn }) => turn === 'choosing'), ...invited].map(
    ({ displayName }) => displayName
  );
}

/** How many have picked or passed, of all who are here or invited and do not sit out. */
export function progressOf(state: UntimedState): { done: number; count: number } {
  const done = state.members.filter(({ turn }) => turn === 'picked' || turn === 'passed').length;
  return { done, count: done + stillAwaited(state).length };
}

/** The pick that a veto took from a member who has not chosen again. */
export function vetoAwaitingAnswer(
  { struck }: UntimedState,
  { id, turn }: LobbyMember
): UntimedState['struck'][number] | undefined {
  return turn === 'choosing' ? struck.findLast(({ memberId }) => memberId === id) : undefined;
}

export const canSpin = ({ picks }: UntimedState): boolean => picks.length >= MIN_PICKS;
export const hasRoom = ({ members }: UntimedState): boolean => members.length < MAX_MEMBERS;

export function maySitOutNext({ members, invited }: UntimedState): boolean {
  return members.length + invited.length >= MIN_PEOPLE_TO_SIT_OUT;
}

export function powersOver(state: UntimedState, viewerId: string, member: LobbyMember): RowPowers {
  const open = state.status === 'open';
  const self = member.userId === viewerId;
  const hosting = open && state.hostId === viewerId && !self;
  const mindsSeat = member.seatedBy !== null && (hosting || member.seatedBy.userId === viewerId);
  const viewer = state.members.find(({ userId }) => userId === viewerId);
  return {
    choose: open && member.turn !== 'sittingOut' && (self || mindsSeat),
    veto: open && !self && member.turn === 'picked' && viewer?.hasVeto === true,
    remove: hosting,
    handOver: hosting && member.userId !== null,
  };
}

/** Who has won how often, most first. This group's result counts only once it is `revealed`. */
export function tallyOf(
  state: UntimedState,
  revealed: boolean
): { id: string; displayName: string; wins: number }[] {
  const winnerId = revealed ? outcomeOf(state)?.owner?.id : undefined;
  return [...state.members, ...state.invited]
    .map(({ id, displayName, earlierWins }) => ({
      id,
      displayName,
      wins: earlierWins + (id === winnerId ? 1 : 0),
    }))
    .sort((a, b) => b.wins - a.wins);
}
