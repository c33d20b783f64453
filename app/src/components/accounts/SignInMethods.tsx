import KeyRound from 'lucide-react-native/icons/key-round';
import Mail from 'lucide-react-native/icons/mail';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '~/components/kit/Button';
import { useMailDelivery } from '~/hooks/account/signIn';
import type { SignInStep } from '~/navigation/routes/accounts';

import { StepHeading } from './StepHeading';

interface SignInMethodsProps {
  /** Someone who came to delete an account is not offered a new one. */
  isDeleting: boolean;
  onChoose(step: SignInStep): void;
}

/** A password comes first, as it works on every server. Without SMTP, the link steps back. */
export function SignInMethods({ isDeleting, onChoose }: SignInMethodsProps): ReactElement {
  const { t } = useTranslation('accounts');
  const sendsMail = useMailDelivery() === 'smtp';
  return (
    <View className="gap-3">
      {isDeleting ? (
        <StepHeading title={t('welcome.deletingTitle')} message={t('welcome.deleting')} />
      ) : (
        <>
          <StepHeading title={t('welcome.title')} message={t('welcome.message')} />
          <Button label={t('welcome.signUp')} onPress={() => onChoose('sign-up')} />
        </>
      )}
      <Button
        variant="secondary"
        icon={KeyRound}
        label={t('welcome.password')}
        onPress={() => onChoose('password')}
      />
      <Button
        variant={sendsMail ? 'outline' : 'text'}
        icon={Mail}
        label={t('welcome.mail')}
        onPress={() => onChoose('mail')}
      />
    </View>
  );
}
