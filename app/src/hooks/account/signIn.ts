import type { Destination } from '@meal-decider/core/accounts/destination';
import type {
  MailSent,
  PasswordSignIn,
  Registration,
  SignedIn,
  Verification,
} from '@meal-decider/core/accounts/requests';
import { useQuery } from '@tanstack/react-query';
import { t } from 'i18next';

import { fetchMailDelivery, logIn, register, verify } from '~/api/account';
import { inform } from '~/hooks/kit/questions';
import { wantedPath } from '~/navigation/linking';
import type { SignInStep } from '~/navigation/routes/accounts';
import { adoptMailedPick } from '~/services/invitations/keptPick';
import { startSession } from '~/store/session';
import { describeFailure } from '~/utils/failure';

import { forgetAwaitedCodes } from './useAwaitedCode';

export { requestMail } from '~/api/account';

/** Every screen is replaced, so a step that is still to come opens above the destination. */
async function enter(signedIn: SignedIn, lastStep?: SignInStep): Promise<void> {
  const { notice, destination } = signedIn;
  const step = notice === 'needs_name' ? 'name' : lastStep;
  const next = destination?.path;
  try {
    await forgetAwaitedCodes();
    if (destination) await adoptMailedPick(destination);
    await startSession(signedIn, {
      // Where the page is still open underneath, so are the screens that led to it.
      path: next === wantedPath() ? undefined : next,
      above: step && { name: 'SignIn', params: { step, next } },
    });
  } catch (error) {
    // The form that would show this is gone by now.
    return inform(t('kit:failedTitle'), describeFailure(error));
  }
  if (notice && notice !== 'needs_name') {
    void inform(t(`accounts:notices.${notice}.title`), t(`accounts:notices.${notice}.message`));
  }
}

/** Signs in, unless the server wants the address proven first: then it says how the mail went. */
export async function signUp(details: Registration): Promise<MailSent | undefined> {
  const outcome = await register(details);
  if (!('token' in outcome)) return outcome;
  await enter({ ...outcome, destination: details.destination });
}

export async function signInByPassword(
  login: PasswordSignIn,
  destination?: Destination
): Promise<void> {
  await enter({ ...(await logIn(login)), destination });
}

/** A reset goes on to a new password, so it does not ask for the forgotten one. */
export async function signInByProof(proof: Verification, isReset = false): Promise<void> {
  const signedIn = await verify({
    ...proof,
    checkPassword: !isReset,
    ...(isReset && { password: null }),
  });
  await enter(signedIn, isReset ? 'new-password' : undefined);
}

/** Undefined until the server has said. */
export function useMailDelivery(): MailSent['delivery'] | undefined {
  return useQuery({ queryKey: ['mailDelivery'], queryFn: fetchMailDelivery, staleTime: Infinity })
    .data;
}
