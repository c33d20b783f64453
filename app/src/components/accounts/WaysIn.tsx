import KeyRound from 'lucide-react-native/icons/key-round';
import Mail from 'lucide-react-native/icons/mail';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '~/components/kit/Button';
import { useServerSendsMail } from '~/hooks/account/signIn';

import { StepHeading } from './StepHeading';

export type WayIn = 'sign-up' | 'password' | 'mail';

/** A password comes first, as it works on every server. Without SMTP, the link steps back. */
export function WaysIn({ onChoose }: { onChoose(way: WayIn): void }): ReactElement {
  const { t } = useTranslation('accounts');
  const sendsMail = useServerSendsMail();
  return (
    <View className="gap-3">
      <StepHeading title={t('welcome.title')} message={t('welcome.message')} />
      <Button label={t('welcome.signUp')} onPress={() => onChoose('sign-up')} />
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
