import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Callout } from '~/components/kit/Callout';
import { signInByProof, type OnAccepted } from '~/hooks/account/signIn';
import { useCurrentUser } from '~/hooks/account/useCurrentUser';
import { isRefusal } from '~/utils/failure';

import { FormBody } from './FormBody';
import { StepHeading } from './StepHeading';

interface MailedLinkProps {
  token: string;
  onAccepted: OnAccepted;
  onAskAgain(): void;
}

/** The link is used by a tap and not on opening, since mail scanners open links too. */
export function MailedLink({ token, onAccepted, onAskAgain }: MailedLinkProps): ReactElement {
  const { t } = useTranslation('accounts');
  const user = useCurrentUser();
  const { mutate, isPending, error } = useMutation({
    mutationFn: () => signInByProof({ token }, onAccepted),
  });
  // Trying a spent link again cannot help, so the button asks for a new one.
  const isSpent = !user && isRefusal(error, 'proof_expired');
  return (
    <FormBody
      form={{ submit: isSpent ? onAskAgain : mutate, isSending: isPending, failure: error }}
      action={t(isSpent ? 'resend' : 'continue')}>
      <StepHeading title={t('link.title')} message={t('link.message')} />
      {user && <Callout message={t('link.switching', { email: user.email })} />}
    </FormBody>
  );
}
