'use no memo';

import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import { newGroupSchema, type NewGroup } from '@meal-decider/core/groups/requests';
import { useState, type ReactElement } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button } from '~/components/kit/Button';
import { SectionTitle } from '~/components/kit/Card';
import { ActionFailure } from '~/components/kit/Failure';
import { FormField } from '~/components/kit/FormField';
import { Tick } from '~/components/kit/Tick';
import { Sheet } from '~/components/kit/Sheet';
import { useNewGroup } from '~/hooks/groups/useGroupEntry';
import { suggestedTitle } from '~/utils/groups/wording';

export function NewGroupSheet({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useTranslation('groups');
  const creating = useNewGroup();
  const [title] = useState(() => suggestedTitle(new Date()));
  const { control, handleSubmit, formState } = useForm<NewGroup>({
    resolver: standardSchemaResolver(newGroupSchema),
    defaultValues: { title, oneVetoEach: false },
  });
  const create = handleSubmit((request) => {
    if (!creating.isPending) creating.mutate(request, { onSuccess: onClose });
  });

  return (
    <Sheet
      title={t('newTitle')}
      hasDraft={formState.dirtyFields.title === true}
      onClose={onClose}
      footer={<Button label={t('create')} busy={creating.isPending} onPress={create} />}>
      <FormField
        control={control}
        name="title"
        label={t('titleField')}
        selectTextOnFocus
        returnKeyType="go"
        onSubmitEditing={() => create()}
      />
      <SectionTitle title={t('houseRules')} />
      <Controller
        control={control}
        name="oneVetoEach"
        render={({ field }) => (
          <Tick
            label={t('vetoRule')}
            detail={t('vetoRuleDetail')}
            checked={field.value === true}
            onChange={field.onChange}
          />
        )}
      />
      <ActionFailure error={creating.error} />
    </Sheet>
  );
}
