import { allAgree, type Outcome } from '@meal-decider/core/groups/lobby';
import type { GroupSummary, LobbyMember, UntimedState } from '@meal-decider/core/groups/state';
import { t } from 'i18next';

import { dotted } from '~/utils/dotted';
import { formatDate } from '~/utils/formatDate';

const NAMES_SPELLED_OUT = 3;

function mealAt(moment: Date): 'breakfast' | 'lunch' | 'dinner' {
  const hour = moment.getHours();
  return hour >= 4 && hour < 10 ? 'breakfast' : hour >= 10 && hour < 15 ? 'lunch' : 'dinner';
}

/** "Friday dinner". */
export function suggestedTitle(moment: Date): string {
  const day = formatDate(moment, { weekday: 'long' });
  return t(`groups:suggestedTitle.${mealAt(moment)}`, { day });
}

export const suggestedCircleName = (moment: Date): string =>
  t(`circles:suggestedName.${mealAt(moment)}`);

/** "Start tonight’s spin", but not over breakfast. */
export const startLabel = (now: number): string =>
  t(mealAt(new Date(now)) === 'dinner' ? 'circles:startTonight' : 'circles:startToday');

/** "Alex", "Alex and Jo", or "Alex, Jo, Max and 4 more". Hermes has no `Intl.ListFormat`. */
export function listOfNames(names: string[], spelledOut = NAMES_SPELLED_OUT): string {
  const more = names.length - spelledOut;
  const shown = more > 1 ? [...names.slice(0, spelledOut), t('groups:more', { more })] : names;
  const last = shown.at(-1) ?? '';
  return shown.length > 1 ? t('groups:and', { first: shown.slice(0, -1).join(', '), last }) : last;
}

export const hostNameOf = ({ members, hostId }: UntimedState): string =>
  members.find(({ userId }) => userId === hostId)?.displayName ?? '';

/** "Second spin of the day"; nothing for the first. */
export function respinLabel(spinOfDay: number): string | null {
  if (spinOfDay < 2) return null;
  return spinOfDay === 2 ? t('groups:secondSpin') : t('groups:laterSpin', { spinOfDay });
}

/** "You", "Alex", or "Nana, with Sam". */
export function nameInLobby(member: LobbyMember, viewerId: string): string {
  const { userId, displayName: name, seatedBy } = member;
  if (!seatedBy) return userId === viewerId ? t('groups:you') : name;
  const key = seatedBy.userId === viewerId ? 'seatWithYou' : 'seatWith';
  return t(`groups:${key}`, { name, host: seatedBy.displayName });
}

/** "host · vegan", or "guest · entered on Sam’s phone". */
export function notesOn(state: UntimedState, member: LobbyMember, viewerId: string): string {
  const { userId, enteredBy, guest, diets } = member;
  const entered = enteredBy?.userId === viewerId ? 'enteredHere' : 'enteredElsewhere';
  return dotted(
    userId === state.hostId && t('groups:host'),
    guest && t('groups:guest'),
    enteredBy && t(`groups:${entered}`, { name: enteredBy.displayName }),
    diets.map((diet) => t(`kit:diets.${diet}`).toLowerCase()).join(', ')
  );
}

/** An agreement needs no wheel. */
export const turnedTheWheel = (state: UntimedState): boolean =>
  !state.withoutWheel && !allAgree(state);

/** "Alex wins" or "You agree!". Without a viewer it names everyone, as shared text must. */
export function whoWon(state: UntimedState, { pick, owner }: Outcome, viewerId?: string): string {
  if (pick.erased) return t('groups:erasedResult');
  if (allAgree(state)) return t(viewerId ? 'groups:agree' : 'groups:allAgreed');
  if (state.withoutWheel && owner) {
    return owner.userId === viewerId
      ? t('groups:yourPick')
      : t('groups:theirPick', { name: owner.displayName });
  }
  const winners = state.members.filter(({ id }) => state.winnerIds.includes(id));
  if (winners.length === 0) return t('wheel:verdict');
  const others = winners.filter(({ userId }) => userId !== viewerId).map((w) => w.displayName);
  if (others.length === winners.length)
    return t('groups:theyWin', { count: others.length, names: listOfNames(others) });
  return t('groups:youWin', { names: listOfNames([t('groups:you'), ...others]) });
}

/** "Its chance was 1 in 4 · Second spin of the day". A sure thing has no odds. */
export function howItWon(state: UntimedState, { pick, odds }: Outcome): string {
  return dotted(
    state.withoutWheel && t('groups:onlyPick'),
    odds.slices < odds.of && t('groups:wonAtOdds', { ...odds }),
    pick.standIn && t('groups:stoodIn'),
    respinLabel(state.spinOfDay)
  );
}

/** "your pick" or "Alex’s pick", in a list of results. */
export function whosePick(result: NonNullable<GroupSummary['result']>): string | null {
  const { mine, pickedBy, alsoPickedBy, erased } = result;
  if (erased || !pickedBy) return null;
  if (alsoPickedBy.length > 0)
    return t('groups:pickedBy', { names: listOfNames([pickedBy, ...alsoPickedBy]) });
  return mine ? t('groups:myPick') : t('groups:theirPick', { name: pickedBy });
}
