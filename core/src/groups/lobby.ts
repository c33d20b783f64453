import type { Choice } from '../food/choice';
import { MAX_MEMBERS, MIN_PEOPLE_TO_SIT_OUT, MIN_PICKS, SPIN_NEAR_MS } from './limits';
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
  /** "They're here": they answer on the host's phone. */
  enterFor: boolean;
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
    (other) => other === pick || (!other.erased && !pick.erased && sameChoice(other, pick))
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

/** The names of those whom a spin now would leave out. Nobody waits for the merely invited. */
export function stillAwaited({ members }: UntimedState): string[] {
  return members.filter(({ turn }) => turn === 'choosing').map(({ displayName }) => displayName);
}

/** How many have picked or passed, of all who are here and do not sit out. */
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

/** The only pick, which the host may go with in place of a spin. */
export const onlyPick = ({ picks }: UntimedState): LobbyPick | undefined =>
  picks.length === 1 ? picks[0] : undefined;

export function allAgree(state: UntimedState): boolean {
  const [first] = state.picks;
  return !!first && canSpin(state) && oddsOf(state, first).slices === state.picks.length;
}

/** When the server will draw, if nothing changes. */
export function drawsAt({ spinAt, countdownEndsAt }: UntimedState): number | null {
  const times = [spinAt, countdownEndsAt].flatMap((time) => (time ? Date.parse(time) : []));
  return times.length > 0 ? Math.min(...times) : null;
}

/** `now` is by the server's clock. */
export function mayTakeOver(state: UntimedState, viewerId: string, now: number): boolean {
  const viewer = state.members.find(({ userId }) => userId === viewerId);
  if (!viewer || viewer.guest || state.hostId === viewerId || !state.hostAwayAt) return false;
  return now >= Date.parse(state.hostAwayAt) && (drawsAt(state) ?? Infinity) - now > SPIN_NEAR_MS;
}

export function vetoStrikesOwn(state: UntimedState, viewerId: string, pick: LobbyPick): boolean {
  return state.picks.some((own) => own.userId === viewerId && sameChoice(own, pick));
}

export const hasRoom = ({ members, invited }: UntimedState): boolean =>
  members.length + invited.length < MAX_MEMBERS;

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
    enterFor:
      hosting &&
      member.userId !== null &&
      (member.turn === 'choosing' || member.enteredBy !== null),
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
  return [...state.members.filter(({ guest }) => !guest), ...state.invited]
    .map(({ id, displayName, earlierWins }) => ({
      id,
      displayName,
      wins: earlierWins + (revealed && state.winnerIds.includes(id) ? 1 : 0),
    }))
    .sort((a, b) => b.wins - a.wins);
}
