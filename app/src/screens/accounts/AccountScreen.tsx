import type { User } from '@meal-decider/core/accounts/user';
import KeyRound from 'lucide-react-native/icons/key-round';
import Mail from 'lucide-react-native/icons/mail';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { NewPasswordForm } from '~/components/accounts/NewPasswordForm';
import { PictureChooser } from '~/components/accounts/PictureChooser';
import { ProfileForm } from '~/components/accounts/ProfileForm';
import { Card } from '~/components/kit/Card';
import { ListRow } from '~/components/kit/ListRow';
import { Sheet } from '~/components/kit/Sheet';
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
  const { t } = useTranslation('accounts');
  const [isSettingPassword, setSettingPassword] = useState(false);
  const [hasDraft, setHasDraft] = useState(false);
  const close = (): void => setSettingPassword(false);
  const passwordAction = t(user.hasPassword ? 'changePassword' : 'setPassword');
  useFreshAccount();
  return (
    <>
      <PictureChooser user={user} />
      <ProfileForm user={user} />
      <Card title={t('signingIn')} className="mt-2">
        <ListRow icon={Mail} title={user.email} detail={t('emailHint')} />
        <ListRow
          icon={KeyRound}
          title={passwordAction}
          onPress={() => setSettingPassword(true)}
          last
        />
      </Card>
      {isSettingPassword && (
        <Sheet title={passwordAction} hasDraft={hasDraft} onClose={close}>
          <NewPasswordForm
            email={user.email}
            asksForCurrent={user.hasPassword}
            onSaved={close}
            onDraft={setHasDraft}
          />
        </Sheet>
      )}
    </>
  );
}
