'use no memo';

import type { ReactElement } from 'react';
import type { Path, PathValue, UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button } from '~/components/kit/Button';
import type { IdentityCheck } from '~/hooks/account/useIdentityCheck';

import { CodeField, PasswordField } from './fields';
import { MailNote } from './MailNote';

interface IdentityFieldProps<Values extends { proof: string }> {
  check: IdentityCheck;
  form: UseFormReturn<Values>;
  onSubmitEditing(): unknown;
}

/** The current password, or a mailed code for whoever has none or has forgotten it. */
export function IdentityField<Values extends { proof: string }>({
  check: { kind, awaited, mailCode },
  form,
  onSubmitEditing,
}: IdentityFieldProps<Values>): ReactElement | null {
  const { t } = useTranslation('accounts');
  if (kind === 'none') return null;
  const field = { control: form.control, name: 'proof' as Path<Values>, onSubmitEditing };

  async function askForCode(): Promise<void> {
    await mailCode();
    form.setValue(field.name, '' as PathValue<Values, Path<Values>>);
    form.clearErrors(field.name);
  }

  return (
    <>
      {awaited && <MailNote {...awaited} />}
      {awaited ? (
        <CodeField {...field} />
      ) : (
        <PasswordField {...field} label={t('currentPassword')} />
      )}
      <Button
        variant="text"
        className="-mx-2 -my-2 self-start"
        label={t(awaited ? 'resend' : 'forgot')}
        onPress={askForCode}
      />
    </>
  );
}
