import type { User } from '@meal-decider/core/accounts/user';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Credentials } from '~/components/accounts/Credentials';
import { DeviceList } from '~/components/accounts/DeviceList';
import { PictureChooser } from '~/components/accounts/PictureChooser';
import { ProfileForm } from '~/components/accounts/ProfileForm';
import { SignedInOnly } from '~/components/kit/SignedInOnly';
import { useFreshAccount } from '~/hooks/account/profile';
import { useCurrentUser } from '~/hooks/account/useCurrentUser';
import { InnerFrame } from '~/layouts/InnerFrame';

export function AccountScreen(): ReactElement {
  const { t } = useTranslation('accounts');
  const user = useCurrentUser();
  return (
    <InnerFrame title={t('account')}>
      <SignedInOnly reason={t('signedOutReason')}>
        {user && <AccountDetails key={user.id} user={user} />}
      </SignedInOnly>
    </InnerFrame>
  );
}

function AccountDetails({ user }: { user: User }): ReactElement {
  useFreshAccount();
  return (
    <>
      <PictureChooser user={user} />
      <ProfileForm user={user} />
      <Credentials user={user} />
      <DeviceList />
    </>
  );
}
