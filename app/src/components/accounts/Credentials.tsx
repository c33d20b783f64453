import type { User } from '@meal-decider/core/accounts/user';
import KeyRound from 'lucide-react-native/icons/key-round';
import Mail from 'lucide-react-native/icons/mail';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '~/components/kit/Card';
import { ListRow } from '~/components/kit/ListRow';
import { Sheet } from '~/components/kit/Sheet';
import { forgetAwaitedCodes, useAwaitedCode } from '~/hooks/account/useAwaitedCode';

import { EMAIL_FORMS, NewEmailForm } from './NewEmailForm';
import { NewPasswordForm, PASSWORD_FORM } from './NewPasswordForm';

/** The address and the password, each with the sheet that changes it. */
export function Credentials({ user }: { user: User }): ReactElement {
  const { t } = useTranslation('accounts');
  const [opened, setOpened] = useState<'email' | 'password'>();
  const [hasDraft, setHasDraft] = useState(false);
  // A sheet that was waiting for a code opens again after a reload.
  const forPassword = useAwaitedCode(PASSWORD_FORM).awaited;
  const forIdentity = useAwaitedCode(EMAIL_FORMS.identity).awaited;
  const forAddress = useAwaitedCode(EMAIL_FORMS.address).awaited;
  const sheet = opened ?? (forPassword ? 'password' : (forIdentity ?? forAddress) && 'email');
  const passwordAction = t(user.hasPassword ? 'changePassword' : 'setPassword');

  async function close(): Promise<void> {
    await forgetAwaitedCodes();
    setOpened(undefined);
  }

  const form = { onSaved: close, onDraft: setHasDraft };
  return (
    <Card title={t('signingIn')} className="mt-2">
      <ListRow
        icon={Mail}
        title={t('emailChange.title')}
        detail={user.email}
        onPress={() => setOpened('email')}
      />
      <ListRow icon={KeyRound} title={passwordAction} onPress={() => setOpened('password')} last />
      {sheet && (
        <Sheet
          title={sheet === 'email' ? t('emailChange.title') : passwordAction}
          hasDraft={hasDraft}
          onClose={close}>
          {sheet === 'email' ? (
            <NewEmailForm user={user} {...form} />
          ) : (
            <NewPasswordForm email={user.email} asksForCurrent={user.hasPassword} {...form} />
          )}
        </Sheet>
      )}
    </Card>
  );
}
