import { useNavigation } from '@react-navigation/native';
import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useCurrentUser } from '~/hooks/account/useCurrentUser';

import { EmptyState } from './EmptyState';

/** Its children for someone signed in; for anyone else, the reason and a way to sign in. */
export function SignedInOnly({
  reason,
  children,
}: {
  reason: string;
  children: ReactNode;
}): ReactElement {
  const { t } = useTranslation('kit');
  const navigation = useNavigation();
  if (useCurrentUser()) return <>{children}</>;
  return (
    <EmptyState
      icon={UserRound}
      title={t('signInTitle')}
      message={reason}
      action={{ label: t('signIn'), onPress: () => navigation.navigate('SignIn') }}
    />
  );
}
