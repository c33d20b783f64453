import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler, Platform } from 'react-native';

import { MailedLink } from '~/components/accounts/MailedLink';
import { MailSignInForm } from '~/components/accounts/MailSignInForm';
import { NamingForm } from '~/components/accounts/NamingForm';
import { NewPasswordForm } from '~/components/accounts/NewPasswordForm';
import { PasswordSignInForm } from '~/components/accounts/PasswordSignInForm';
import { SignUpForm } from '~/components/accounts/SignUpForm';
import { WaysIn, type WayIn } from '~/components/accounts/WaysIn';
import type { OnAccepted } from '~/hooks/account/signIn';
import { useCurrentUser } from '~/hooks/account/useCurrentUser';
import { useGoBack } from '~/hooks/kit/useGoBack';
import { InnerFrame } from '~/layouts/InnerFrame';
import type { AccountsParams } from '~/navigation/routes/accounts';
import type { ScreenProps } from '~/navigation/screenTable';

type Step = WayIn | 'welcome' | 'reset' | 'link' | 'name' | 'new-password' | 'done';

const WAYS_IN: Step[] = ['sign-up', 'password', 'mail'];
/** At any other step, being signed in ends the screen, even if it happened in another tab. */
const OPEN_WHEN_SIGNED_IN: Step[] = ['link', 'name', 'new-password'];

export function SignInScreen({ route: { params = {} } }: ScreenProps<'SignIn'>): ReactElement {
  // A link may be opened while the screen is waiting for its code.
  return <SignInSteps key={params.token} {...params} />;
}

function SignInSteps({
  step: asked,
  token,
  reset,
}: NonNullable<AccountsParams['SignIn']>): ReactElement {
  const { t } = useTranslation('accounts');
  const user = useCurrentUser();
  const leave = useGoBack();
  const isFocused = useIsFocused();
  const [step, setStep] = useState<Step>(
    token ? 'link' : (WAYS_IN.find((way) => way === asked) ?? 'welcome')
  );
  const [typedEmail, setTypedEmail] = useState('');

  const isOver = isFocused && user !== null && !OPEN_WHEN_SIGNED_IN.includes(step);
  useEffect(() => {
    if (isOver) leave();
  }, [isOver, leave]);

  const stepBefore = step === 'reset' ? 'password' : WAYS_IN.includes(step) ? 'welcome' : undefined;
  useEffect(() => {
    if (Platform.OS !== 'android' || !isFocused || !stepBefore) return;
    const listener = BackHandler.addEventListener('hardwareBackPress', () => {
      setStep(stepBefore);
      return true;
    });
    return () => listener.remove();
  }, [isFocused, stepBefore]);

  const isResetting = step === 'reset' || (step === 'link' && Boolean(reset));
  const finish = (): void => setStep('done');
  const onAccepted: OnAccepted = ({ notice }) =>
    setStep(notice === 'needs_name' ? 'name' : isResetting ? 'new-password' : 'done');

  return (
    <InnerFrame title={t(`titles.${step}`)} onBack={stepBefore && (() => setStep(stepBefore))}>
      {step === 'welcome' && <WaysIn onChoose={setStep} />}
      {step === 'sign-up' && <SignUpForm />}
      {step === 'password' && (
        <PasswordSignInForm
          onForgot={(email) => {
            setTypedEmail(email);
            setStep('reset');
          }}
        />
      )}
      {(step === 'mail' || step === 'reset') && (
        <MailSignInForm
          purpose={isResetting ? 'reset' : 'sign-in'}
          email={typedEmail}
          onAccepted={onAccepted}
        />
      )}
      {step === 'link' && token && (
        <MailedLink
          token={token}
          onAccepted={onAccepted}
          onAskAgain={() => setStep(isResetting ? 'reset' : 'mail')}
        />
      )}
      {step === 'name' && user && <NamingForm onSaved={finish} />}
      {step === 'new-password' && user && (
        <NewPasswordForm email={user.email} asksForCurrent={false} onSaved={finish} />
      )}
    </InnerFrame>
  );
}
