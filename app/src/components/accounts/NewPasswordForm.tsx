'use no memo';

import { newPasswordSchema } from '@meal-decider/core/accounts/fields';
import * as z from '@meal-decider/core/z';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { savePassword } from '~/hooks/account/profile';
import { useAccountForm } from '~/hooks/account/useAccountForm';
import { PROOF_REFUSALS, useIdentityCheck } from '~/hooks/account/useIdentityCheck';
import { showNotice } from '~/hooks/kit/notices';

import { PasswordField } from './fields';
import { FormBody } from './FormBody';
import { IdentityField } from './IdentityField';

export const PASSWORD_FORM = 'new-password';

interface NewPasswordFormProps {
  email: string;
  asksForCurrent: boolean;
  onSaved(): unknown;
  /** Tells the owner whether anything is typed, so that it can ask before closing. */
  onDraft?(hasDraft: boolean): void;
}

export function NewPasswordForm({
  email,
  asksForCurrent,
  onSaved,
  onDraft,
}: NewPasswordFormProps): ReactElement {
  const { t } = useTranslation('accounts');
  const check = useIdentityCheck(PASSWORD_FORM, email, asksForCurrent);
  const form = useAccountForm({
    schema: z.object({ proof: check.schema, password: newPasswordSchema }),
    defaults: { proof: '', password: '' },
    async send({ proof, password }) {
      const isSaved = await check.attempt(proof, ({ password: currentPassword, code }) =>
        savePassword({ password, currentPassword, code })
      );
      if (!isSaved) return;
      showNotice(t('passwordSaved'));
      await onSaved();
    },
    fieldOf: PROOF_REFUSALS,
  });
  const { isDirty } = form.formState;
  useEffect(() => onDraft?.(isDirty), [onDraft, isDirty]);

  return (
    <FormBody form={form} action={t('savePassword')}>
      <IdentityField check={check} form={form} onSubmitEditing={() => form.setFocus('password')} />
      <PasswordField
        control={form.control}
        name="password"
        label={t('newPassword')}
        isNew
        onSubmitEditing={form.submit}
      />
    </FormBody>
  );
}
