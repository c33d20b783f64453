import type { CircleState } from '@meal-decider/core/circles/state';
import { StackActions, useNavigation } from '@react-navigation/native';
import UserMinus from 'lucide-react-native/icons/user-minus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '~/components/kit/EmptyState';
import { Loaded } from '~/components/kit/Loaded';
import { SignedInOnly } from '~/components/kit/SignedInOnly';
import { useCurrentUser } from '~/hooks/account/useCurrentUser';
import { useCircle } from '~/hooks/circles/useCircle';
import { InnerFrame } from '~/layouts/InnerFrame';
import { isRefusal } from '~/utils/failure';

interface CircleGateProps {
  id: string;
  children: (circle: CircleState, viewerId: string) => ReactElement;
}

/** A circle's screen for a member, and for anyone else the reason why not. */
export function CircleGate({ id, children }: CircleGateProps): ReactElement {
  const { t } = useTranslation(['circles', 'groups']);
  const navigation = useNavigation();
  const user = useCurrentUser();
  const query = useCircle(id);
  const { data: circle, error } = query;
  const isOut = isRefusal(error) && [400, 403, 404].includes(error.status);
  if (circle && user && !isOut) return children(circle, user.id);

  const toList = (): void => navigation.dispatch(StackActions.popTo('GroupSpins'));
  return (
    <InnerFrame title={t('title')}>
      <SignedInOnly reason={t('signInReason')}>
        {isOut ? (
          <EmptyState
            icon={UserMinus}
            title={t('outTitle')}
            message={t('outMessage')}
            action={{ label: t('groups:title'), onPress: toList }}
          />
        ) : (
          <Loaded query={query}>{() => null}</Loaded>
        )}
      </SignedInOnly>
    </InnerFrame>
  );
}
