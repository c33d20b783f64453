'use no memo';

import { emailSchema } from '@meal-decider/core/accounts/fields';
import type { User } from '@meal-decider/core/accounts/user';
import * as z from '@meal-decider/core/z';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { requestEmailChange, saveEmail } from '~/hooks/account/profile';
import { useAccountForm } from '~/hooks/account/useAccountForm';
import { useAwaitedCode } from '~/hooks/account/useAwaitedCode';
import { PROOF_REFUSALS, useIdentityCheck, type Identity } from '~/hooks/account/useIdentityCheck';
import { showNotice } from '~/hooks/kit/notices';

import { CodeForm } from './CodeForm';
import { EmailField } from './fields';
import { FormBody } from './FormBody';
import { IdentityField } from './IdentityField';

/** The two mails that it may wait for: one to the present address, then one to the new. */
export const EMAIL_FORMS = { identity: 'old-address', address: 'new-address' };

interface NewEmailFormProps {
  user: User;
  onSaved(): unknown;
  onDraft(hasDraft: boolean): void;
}

export function NewEmailForm({ user, onSaved, onDraft }: NewEmailFormProps): ReactElement {
  const { t } = useTranslation('accounts');
  const check = useIdentityCheck(EMAIL_FORMS.identity, user.email, user.hasPassword);
  const { awaited, remember, forget } = useAwaitedCode(EMAIL_FORMS.address);
  const mailNewAddress = async (email: string, identity?: Identity): Promise<void> =>
    remember({ ...(await requestEmailChange({ email, ...identity })), email });

  const form = useAccountForm({
    schema: z.object({ email: emailSchema, proof: check.schema }),
    defaults: { email: '', proof: '' },
    async send({ email, proof }) {
      await check.attempt(proof, (identity) => mailNewAddress(email, identity));
      form.setValue('proof', '');
    },
    fieldOf: { ...PROOF_REFUSALS, same_email: 'email' },
  });
  const hasDraft = form.formState.isDirty || awaited !== null;
  useEffect(() => onDraft(hasDraft), [onDraft, hasDraft]);

  if (awaited) {
    const { email } = awaited;
    const save = async (code: string): Promise<void> => {
      await saveEmail({ email, code });
      showNotice(t('emailChange.done', { email }));
      await onSaved();
    };
    return (
      <CodeForm
        awaited={awaited}
        onCode={save}
        onResend={() => mailNewAddress(email)}
        onChangeAddress={forget}
      />
    );
  }
  return (
    <FormBody form={form} action={t('emailChange.send')}>
      <EmailField
        control={form.control}
        name="email"
        label={t('emailChange.field')}
        hint={t('emailChange.hint')}
        onSubmitEditing={check.kind === 'none' ? form.submit : () => form.setFocus('proof')}
      />
      <IdentityField check={check} form={form} onSubmitEditing={form.submit} />
    </FormBody>
  );
}
