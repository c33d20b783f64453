'use no memo';

import { displayNameSchema } from '@meal-decider/core/accounts/fields';
import * as z from '@meal-decider/core/z';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { saveProfile } from '~/hooks/account/profile';
import { useAccountForm } from '~/hooks/account/useAccountForm';

import { NameField } from './fields';
import { FormBody } from './FormBody';
import { StepHeading } from './StepHeading';

const schema = z.object({ displayName: displayNameSchema });

/** Names an account that a mailed link has just made. */
export function NamingForm({ onSaved }: { onSaved(): void }): ReactElement {
  const { t } = useTranslation('accounts');
  const form = useAccountForm({
    schema,
    defaults: { displayName: '' },
    send: ({ displayName }) => saveProfile({ displayName, handle: null }).then(onSaved),
  });
  return (
    <FormBody form={form} action={t('continue')}>
      <StepHeading title={t('naming.title')} message={t('naming.message')} />
      <NameField
        control={form.control}
        name="displayName"
        autoFocus
        onSubmitEditing={form.submit}
      />
    </FormBody>
  );
}
