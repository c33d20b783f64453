import type {
  PasswordSignIn,
  MailSent,
  Registration,
  SignedIn,
  Verification,
} from '@meal-decider/core/accounts/requests';
import { useQuery } from '@tanstack/react-query';
import { t } from 'i18next';

import { fetchMailDelivery, logIn, register, verify } from '~/api/account';
import { inform } from '~/hooks/kit/questions';
import { startSession } from '~/store/session';
import { describeFailure } from '~/utils/failure';

export { requestMail } from '~/api/account';

/** Hears of a sign-in just before its session starts, in time to put another step after it. */
export type OnAccepted = (signedIn: SignedIn) => void;

async function enter(signedIn: SignedIn, onAccepted?: OnAccepted): Promise<void> {
  onAccepted?.(signedIn);
  try {
    await startSession(signedIn);
  } catch (error) {
    // The form that would show this may be gone by now.
    return inform(t('kit:failedTitle'), describeFailure(error));
  }
  const { notice } = signedIn;
  if (notice && notice !== 'needs_name') {
    void inform(t(`accounts:notices.${notice}.title`), t(`accounts:notices.${notice}.message`));
  }
}

/** Signs in, unless the server wants the address proven first: then it says how the mail went. */
export async function signUp(details: Registration): Promise<MailSent | undefined> {
  const outcome = await register(details);
  if (!('token' in outcome)) return outcome;
  await enter(outcome);
}

export async function signInByPassword(login: PasswordSignIn): Promise<void> {
  await enter(await logIn(login));
}

export async function signInByProof(proof: Verification, onAccepted?: OnAccepted): Promise<void> {
  await enter(await verify(proof), onAccepted);
}

export function useServerSendsMail(): boolean {
  return useQuery({ queryKey: ['mailDelivery'], queryFn: fetchMailDelivery }).data === 'smtp';
}
