import { PROOF_MINUTES } from '@meal-decider/core/accounts/fields';
import type { MailSent } from '@meal-decider/core/accounts/requests';
import Inbox from 'lucide-react-native/icons/inbox';
import MailCheck from 'lucide-react-native/icons/mail-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Callout } from '~/components/kit/Callout';

/** Says where a code went. */
export function MailNote({ email, delivery }: MailSent & { email: string }): ReactElement {
  const { t } = useTranslation('accounts');
  const isMailed = delivery === 'smtp';
  return (
    <Callout
      kind={isMailed ? 'quiet' : 'note'}
      icon={isMailed ? MailCheck : Inbox}
      title={t(`sent.${delivery}.title`)}
      message={t(`sent.${delivery}.message`, { email, minutes: PROOF_MINUTES })}
    />
  );
}
