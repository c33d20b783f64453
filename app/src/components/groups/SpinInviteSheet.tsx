import type { UntimedState } from '@meal-decider/core/groups/state';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { inviteText } from '~/utils/groups/invitations';

import { BigCode } from './BigCode';
import { InviteSheet } from './InviteSheet';

interface SpinInviteSheetProps {
  state: UntimedState;
  onClose: () => void;
}

export function SpinInviteSheet({ state, onClose }: SpinInviteSheetProps): ReactElement {
  const { t } = useTranslation('groups');
  const { code, inviteUrl, locked, circleId } = state;
  return (
    <InviteSheet
      title={t('inviteTitle')}
      url={inviteUrl}
      text={inviteText(state)}
      note={t(locked ? 'lockedNote' : circleId ? 'guestNote' : 'inviteNote')}
      onClose={onClose}>
      <View className="max-w-full self-center rounded-card bg-ink px-5 py-3">
        <BigCode code={code} caption={t('orWithCode')} />
      </View>
    </InviteSheet>
  );
}
