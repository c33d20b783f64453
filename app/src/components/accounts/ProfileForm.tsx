'use no memo';

import { displayNameSchema, handleSchema } from '@meal-decider/core/accounts/fields';
import type { User } from '@meal-decider/core/accounts/user';
import { changedFields } from '@meal-decider/core/sync/changed-fields';
import * as z from '@meal-decider/core/z';
import AtSign from 'lucide-react-native/icons/at-sign';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { FormField } from '~/components/kit/FormField';
import { saveProfile } from '~/hooks/account/profile';
import { useAccountForm } from '~/hooks/account/useAccountForm';
import { showNotice } from '~/hooks/kit/notices';
import { useDiscardGuard } from '~/hooks/kit/useDiscardGuard';

import { NameField } from './fields';
import { FormBody } from './FormBody';

const schema = z.object({ displayName: displayNameSchema, handle: handleSchema });

export function ProfileForm({ user: { displayName, handle } }: { user: User }): ReactElement {
  const { t } = useTranslation(['accounts', 'kit']);
  const form = useAccountForm({
    schema,
    defaults: { displayName, handle },
    async send(profile) {
      await saveProfile(changedFields({ displayName, handle }, profile));
      form.reset(profile);
      showNotice(t('profileSaved'));
    },
    fieldOf: { handle_taken: 'handle' },
  });
  const { control, formState, reset, submit } = form;
  useDiscardGuard(Object.keys(formState.dirtyFields).length > 0);
  useEffect(
    () => reset({ displayName, handle }, { keepDirtyValues: true }),
    [displayName, handle, reset]
  );

  return (
    <FormBody form={form} action={t('kit:save')}>
      <NameField control={control} name="displayName" onSubmitEditing={submit} />
      <FormField
        control={control}
        name="handle"
        label={t('handle')}
        hint={t('handleHint')}
        icon={AtSign}
        autoCapitalize="none"
        autoCorrect={false}
        onSubmitEditing={submit}
      />
    </FormBody>
  );
}
