import { destinationSchema } from '@meal-decider/core/accounts/destination';
import {
  useIsFocused,
  useLinkTo,
  useNavigation,
  type NavigationProp,
} from '@react-navigation/native';
import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler, Platform } from 'react-native';

import { MailedLink } from '~/components/accounts/MailedLink';
import { MailSignInForm } from '~/components/accounts/MailSignInForm';
import { NamingForm } from '~/components/accounts/NamingForm';
import { NewPasswordForm } from '~/components/accounts/NewPasswordForm';
import { PasswordSignInForm } from '~/components/accounts/PasswordSignInForm';
import { SignInMethods } from '~/components/accounts/SignInMethods';
import { SignUpForm } from '~/components/accounts/SignUpForm';
import { useCurrentUser } from '~/hooks/account/useCurrentUser';
import { useKeptPick } from '~/hooks/invitations/useKeptPick';
import { useGoBack } from '~/hooks/kit/useGoBack';
import { InnerFrame } from '~/layouts/InnerFrame';
import { wantedPath } from '~/navigation/linking';
import type { StackParams } from '~/navigation/params';
import type { SignInStep } from '~/navigation/routes/accounts';
import type { ScreenProps } from '~/navigation/screenTable';

/** The steps before signing in, each with the one that Back returns to. */
const STEP_BEFORE = new Map<SignInStep | undefined, SignInStep | undefined>([
  ['sign-up', undefined],
  ['password', undefined],
  ['mail', undefined],
  ['reset', 'password'],
]);

export function SignInScreen({ route: { params = {} } }: ScreenProps<'SignIn'>): ReactElement {
  const { t } = useTranslation('accounts');
  const navigation = useNavigation<NavigationProp<StackParams, 'SignIn'>>();
  const user = useCurrentUser();
  const isFocused = useIsFocused();
  const [goBack, linkTo] = [useGoBack(), useLinkTo()];
  const [typedEmail, setTypedEmail] = useState('');
  const { token, reset, next } = params;

  const isLastStep = params.step === 'name' || params.step === 'new-password';
  const step = (user ? isLastStep : STEP_BEFORE.has(params.step)) ? params.step : undefined;
  const goTo = (to?: SignInStep): void =>
    navigation.setParams({ step: to, token: undefined, reset: undefined });

  // The screens underneath do not outlive a reload, and the address does.
  useEffect(() => {
    if (next !== undefined || token) return;
    // A navigator that opens on this screen is ready only after its screens' effects.
    queueMicrotask(() => navigation.setParams({ next: wantedPath() }));
  }, [navigation, next, token]);
  const { kept } = useKeptPick(next ?? '');
  const destination = destinationSchema.safeParse({ path: next, pick: kept?.pick }).data;
  const isDeleting = next?.startsWith('/delete-account') ?? false;

  function leave(): void {
    const isUnderneath = wantedPath() === destination?.path;
    goBack();
    if (destination && !isUnderneath) linkTo(destination.path);
  }

  const isOver = isFocused && user !== null && !step && !token;
  const onOver = useEffectEvent(goBack);
  useEffect(() => {
    if (isOver) onOver();
  }, [isOver]);

  const stepBack = STEP_BEFORE.has(step) ? () => goTo(STEP_BEFORE.get(step)) : undefined;
  const onHardwareBack = useEffectEvent(() => {
    stepBack?.();
    return stepBack !== undefined;
  });
  useEffect(() => {
    if (Platform.OS !== 'android' || !isFocused) return;
    const listener = BackHandler.addEventListener('hardwareBackPress', () => onHardwareBack());
    return () => listener.remove();
  }, [isFocused]);

  if (token) {
    return (
      <InnerFrame title={t('titles.link')}>
        <MailedLink
          key={token}
          token={token}
          isReset={Boolean(reset)}
          onAskAgain={() => goTo(reset ? 'reset' : 'mail')}
        />
      </InnerFrame>
    );
  }
  return (
    <InnerFrame title={t(`titles.${step ?? 'welcome'}`)} onBack={stepBack}>
      {!step && <SignInMethods isDeleting={isDeleting} onChoose={goTo} />}
      {step === 'sign-up' && <SignUpForm asksForPassword destination={destination} />}
      {step === 'password' && (
        <PasswordSignInForm
          destination={destination}
          onForgot={(email) => {
            setTypedEmail(email);
            goTo('reset');
          }}
        />
      )}
      {(step === 'mail' || step === 'reset') && (
        <MailSignInForm
          key={step}
          purpose={step === 'reset' ? step : isDeleting ? 'delete' : 'sign-in'}
          typedEmail={typedEmail}
          destination={destination}
        />
      )}
      {step === 'name' && <NamingForm onSaved={leave} />}
      {step === 'new-password' && user && (
        <NewPasswordForm email={user.email} asksForCurrent={false} onSaved={leave} />
      )}
    </InnerFrame>
  );
}
