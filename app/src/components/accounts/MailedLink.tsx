import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Callout } from '~/components/kit/Callout';
import { useCurrentUser } from '~/hooks/account/useCurrentUser';
import { useProof } from '~/hooks/account/useProof';
import { isRefusal } from '~/utils/failure';

import { FormBody } from './FormBody';
import { PasswordCheckForm } from './PasswordCheckForm';
import { StepHeading } from './StepHeading';

interface MailedLinkProps {
  token: string;
  isReset: boolean;
  onAskAgain(): void;
}

/** The link is used by a tap and not on opening, since mail scanners open links too. */
export function MailedLink({ token, isReset, onAskAgain }: MailedLinkProps): ReactElement {
  const { t } = useTranslation('accounts');
  const user = useCurrentUser();
  const { prove, held } = useProof(isReset);
  const { mutate, isPending, error } = useMutation({ mutationFn: () => prove({ token }) });
  if (held) return <PasswordCheckForm proof={held} onExpired={onAskAgain} />;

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
