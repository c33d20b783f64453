'use no memo';

import { PASSWORD_MIN } from '@meal-decider/core/accounts/fields';
import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { useState, type ComponentProps, type ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormField } from '~/components/kit/FormField';
import { IconButton } from '~/components/kit/IconButton';

type Props<Values extends FieldValues> = Omit<
  ComponentProps<typeof FormField<Values, Values>>,
  'label'
> & {
  label?: string;
};

export function NameField<Values extends FieldValues>(props: Props<Values>): ReactElement {
  const { t } = useTranslation('accounts');
  return <FormField label={t('name')} autoCapitalize="words" autoComplete="name" {...props} />;
}

export function EmailField<Values extends FieldValues>(props: Props<Values>): ReactElement {
  const { t } = useTranslation('accounts');
  return (
    <FormField
      label={t('email')}
      inputMode="email"
      autoCapitalize="none"
      autoComplete="email"
      autoCorrect={false}
      {...props}
    />
  );
}

export function CodeField<Values extends FieldValues>(props: Props<Values>): ReactElement {
  const { t } = useTranslation('accounts');
  return (
    <FormField label={t('code')} inputMode="numeric" autoComplete="one-time-code" {...props} />
  );
}

export function PasswordField<Values extends FieldValues>({
  isNew,
  ...props
}: Props<Values> & { isNew?: boolean }): ReactElement {
  const { t } = useTranslation('accounts');
  const [isShown, setShown] = useState(false);
  return (
    <FormField
      label={t('password')}
      hint={isNew ? t('passwordHint', { min: PASSWORD_MIN }) : undefined}
      secureTextEntry={!isShown}
      autoCapitalize="none"
      autoCorrect={false}
      autoComplete={isNew ? 'new-password' : 'current-password'}
      trailing={
        <IconButton
          icon={isShown ? EyeOff : Eye}
          label={t(isShown ? 'hideTyping' : 'showTyping')}
          onPress={() => setShown(!isShown)}
        />
      }
      {...props}
    />
  );
}
