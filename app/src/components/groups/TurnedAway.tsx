import type { Refusal } from '@meal-decider/core/common/refusal';
import { StackActions, useNavigation } from '@react-navigation/native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleSlash from 'lucide-react-native/icons/circle-slash';
import Clock from 'lucide-react-native/icons/clock';
import Lock from 'lucide-react-native/icons/lock';
import SearchX from 'lucide-react-native/icons/search-x';
import UserMinus from 'lucide-react-native/icons/user-minus';
import UsersRound from 'lucide-react-native/icons/users-round';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '~/components/kit/Button';
import { EmptyState } from '~/components/kit/EmptyState';
import { InnerFrame } from '~/layouts/InnerFrame';

const REASONS = {
  wrong_code: { icon: SearchX, mayPass: false },
  not_a_member: { icon: UserMinus, mayPass: true },
  removed: { icon: UserMinus, mayPass: false },
  removed_from_circle: { icon: UserMinus, mayPass: false },
  group_expired: { icon: Clock, mayPass: false },
  group_cancelled: { icon: CircleSlash, mayPass: false },
  already_spun: { icon: Clock, mayPass: false },
  group_locked: { icon: Lock, mayPass: true },
  group_full: { icon: UsersRound, mayPass: true },
};

const isReason = (code: string): code is keyof typeof REASONS => code in REASONS;

/** Why a lobby is closed to this person, and what they can do next. */
export function TurnedAway({
  refusal,
  onRetry,
}: {
  refusal: Refusal;
  onRetry?: () => void;
}): ReactElement {
  const { t } = useTranslation(['groups', 'kit']);
  const navigation = useNavigation();
  const { code, message } = refusal;
  const { icon, mayPass } = isReason(code) ? REASONS[code] : { icon: CircleAlert, mayPass: true };
  return (
    <InnerFrame title={t('lobbyTitle')}>
      <View role="alert">
        <EmptyState
          icon={icon}
          title={t(isReason(code) ? `turnedAway.${code}` : 'kit:failedTitle')}
          message={message}
        />
      </View>
      {mayPass && onRetry && <Button label={t('tryAgain')} onPress={onRetry} />}
      <Button
        variant={mayPass ? 'outline' : 'primary'}
        label={t('otherCode')}
        onPress={() => navigation.dispatch(StackActions.popTo('GroupSpins'))}
      />
    </InnerFrame>
  );
}
