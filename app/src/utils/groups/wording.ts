import type { Outcome } from '@meal-decider/core/groups/lobby';
import type { LobbyMember, UntimedState } from '@meal-decider/core/groups/state';
import { t } from 'i18next';

import { dotted } from '~/utils/dotted';
import { formatDate } from '~/utils/formatDate';
import { unbroken } from '~/utils/unbroken';

const NAMES_SPELLED_OUT = 3;

/** "Friday dinner". */
export function suggestedTitle(moment: Date): string {
  const hour = moment.getHours();
  const meal = hour >= 4 && hour < 10 ? 'breakfast' : hour >= 10 && hour < 15 ? 'lunch' : 'dinner';
  const day = formatDate(moment, { weekday: 'long' });
  return t(`groups:suggestedTitle.${meal}`, { day });
}

/** "Alex", "Alex and Jo", or "Alex, Jo, Max and 4 more". Hermes has no `Intl.ListFormat`. */
export function listOfNames(names: string[]): string {
  const more = names.length - NAMES_SPELLED_OUT;
  const shown =
    more > 1 ? [...names.slice(0, NAMES_SPELLED_OUT), t('groups:more', { more })] : names;
  const last = shown.at(-1) ?? '';
  return shown.length > 1 ? t('groups:and', { first: shown.slice(0, -1).join(', '), last }) : last;
}

/** "Second spin of the day"; nothing for the first. */
export function respinLabel(spinOfDay: number): string | null {
  if (spinOfDay < 2) return null;
  return spinOfDay === 2 ? t('groups:secondSpin') : t('groups:laterSpin', { spinOfDay });
}

/** "You · host · vegan", or "Nana, added by Sam". */
export function describeMember(state: UntimedState, member: LobbyMember, viewerId: string): string {
  const { userId, displayName: name, seatedBy, diets } = member;
  if (seatedBy) {
    const key = seatedBy.userId === viewerId ? 'seatWithYou' : 'seatAddedBy';
    return t(`groups:${key}`, { name, host: seatedBy.displayName });
  }
  return dotted(
    userId === viewerId ? t('groups:you') : name,
    userId === state.hostId && t('groups:host'),
    diets.map((diet) => t(`kit:diets.${diet}`).toLowerCase()).join(', ')
  );
}

/** "Alex’s pick · 1 in 4". Without a viewer it names everyone, as shared text must. */
export function describeOutcome({ owner, odds }: Outcome, viewerId?: string): string {
  const whose = !owner
    ? t('groups:formerMembersPick')
    : owner.userId === viewerId
      ? t('groups:yourPick')
      : t('groups:theirPick', { name: owner.displayName });
  return dotted(whose, unbroken(t('groups:odds', { ...odds })));
}
