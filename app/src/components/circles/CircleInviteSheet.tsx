import type { CircleState } from '@meal-decider/core/circles/state';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { InviteSheet } from '~/components/groups/InviteSheet';

interface CircleInviteSheetProps {
  circle: CircleState;
  onClose: () => void;
}

export function CircleInviteSheet({ circle, onClose }: CircleInviteSheetProps): ReactElement {
  const { t } = useTranslation('circles');
  const { name, inviteUrl: url } = circle;
  return (
    <InviteSheet
      title={t('inviteTitle', { name })}
      url={url}
      text={t('inviteText', { name, url })}
      note={t('inviteNote')}
      onClose={onClose}
    />
  );
}
