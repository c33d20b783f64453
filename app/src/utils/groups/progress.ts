import { canSpin, onlyPick, progressOf } from '@meal-decider/core/groups/lobby';
import type { UntimedState } from '@meal-decider/core/groups/state';
import { t } from 'i18next';

import { whenOf } from './times';
import { hostNameOf, listOfNames } from './wording';

const NAMED_AT_MOST = 2;
const ROWS_IN_VIEW = 5;

/** Whether a lobby has too many people for a full row each to fit on the screen. */
export const isCrowded = ({ members, invited }: UntimedState): boolean =>
  members.length + invited.length > ROWS_IN_VIEW;

/** "2 of 4 have picked". */
export function howManyPicked(state: UntimedState, viewerId: string): string {
  const isAlone = state.members.every(({ userId }) => userId === viewerId);
  return isAlone ? t('groups:alone') : t('groups:picked', progressOf(state));
}

/** "Jo", "Jo and Max" or "5 people": those who still choose, apart from the viewer. */
export function othersAwaited({ members }: UntimedState, viewerId: string): string {
  const names = members
    .filter(({ turn, userId }) => turn === 'choosing' && userId !== viewerId)
    .map(({ displayName }) => displayName);
  return names.length > NAMED_AT_MOST
    ? t('groups:people', { count: names.length })
    : listOfNames(names);
}

/** "Spins by itself at 18:00", or "Alex spins". */
export function howItSpins(state: UntimedState, viewerId: string, now: number): string {
  const { spinAt, whenAllPicked, countdownEndsAt, hostId } = state;
  if (countdownEndsAt) return t('groups:spins.counting');
  if (spinAt)
    return t(`groups:spins.${whenAllPicked ? 'both' : 'timed'}`, { when: whenOf(spinAt, now) });
  if (whenAllPicked) return t('groups:spins.whenAll');
  return t(`groups:spins.${hostId === viewerId ? 'you' : 'host'}`, { name: hostNameOf(state) });
}

/** "Waiting for Jo", or "Everyone is in". */
export function whatItWaitsFor(state: UntimedState, viewerId: string): string {
  const names = othersAwaited(state, viewerId);
  if (names) return t('groups:waits.people', { names });
  const turn = state.members.find(({ userId }) => userId === viewerId)?.turn ?? 'choosing';
  if (turn === 'choosing') return t('groups:waits.you');
  if (canSpin(state)) return t('groups:waits.nobody');
  return t(onlyPick(state) ? 'groups:waits.onePick' : 'groups:waits.anyPick');
}

/** "You and Alex have picked". */
export function whoHasPicked({ members }: UntimedState, viewerId: string): string {
  const answered = members.filter(({ turn }) => turn === 'picked' || turn === 'passed');
  if (members.length > 1 && members.every(({ turn }) => turn !== 'choosing'))
    return t('groups:spins.counting');
  const others = answered.filter(({ userId }) => userId !== viewerId).map((m) => m.displayName);
  if (others.length < answered.length)
    return t('groups:youHavePicked', { names: listOfNames([t('groups:you'), ...others], 2) });
  return others.length === 0
    ? t('groups:waits.anyPick')
    : t('groups:theyHavePicked', { count: others.length, names: listOfNames(others, 2) });
}

/** Whether a message could bring in someone who is awaited. */
export function mayNudge({ members, invited }: UntimedState, viewerId: string): boolean {
  return [...members.filter(({ turn }) => turn === 'choosing'), ...invited].some(
    ({ userId }) => userId !== null && userId !== viewerId
  );
}
