import { PLAIN_PICTURE, type Picture } from '@meal-decider/core/food/pictures';
import type { Invitation } from '@meal-decider/core/invitations/invitation';
import { pictureFor } from '@meal-decider/core/wheel/picture';
import type { TFunction } from 'i18next';

import { dotted } from '~/utils/dotted';

/** The red top of an invitation. `facts` holds nothing that a person typed. */
export interface Headline {
  picture: Picture;
  lead: string;
  title: string;
  facts: string;
}

/** The quick picks, as keys of `picker:common`. */
export const QUICK_PICKS = ['pizza', 'sushi', 'burgers', 'curry'] as const;

export function headlineOf(
  invitation: Invitation,
  t: TFunction<'invitation'>,
  timeOf: (instant: string) => string
): Headline {
  const plain = { picture: PLAIN_PICTURE, lead: '', facts: '' };
  switch (invitation.stage) {
    case 'open': {
      const { title, inviter, people, spinAt } = invitation;
      return {
        ...plain,
        lead: inviter ? t('invitesYou', { name: inviter }) : t('invited'),
        title,
        facts: dotted(
          t('people', { count: people }),
          spinAt && t('spinsAt', { time: timeOf(spinAt) })
        ),
      };
    }
    case 'spinning':
      return { ...plain, lead: invitation.title, title: t('spinning') };
    case 'decided': {
      const { title, choice, decidedAt } = invitation;
      return {
        picture: choice ? pictureFor(choice) : PLAIN_PICTURE,
        lead: title,
        title: choice?.label ?? t('decided'),
        facts: t('decidedAt', { time: timeOf(decidedAt) }),
      };
    }
    case 'unavailable':
      return { ...plain, title: t('unavailable') };
  }
}
