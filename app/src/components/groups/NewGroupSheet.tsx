'use no memo';

import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import type { CircleState } from '@meal-decider/core/circles/state';
import { newGroupSchema, type NewGroup } from '@meal-decider/core/groups/requests';
import { useState, type ReactElement } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { CircleRows } from '~/components/circles/CircleRows';
import { Button } from '~/components/kit/Button';
import { SectionTitle } from '~/components/kit/Card';
import { ActionFailure } from '~/components/kit/Failure';
import { FormField } from '~/components/kit/FormField';
import { Tick } from '~/components/kit/Tick';
import { Sheet } from '~/components/kit/Sheet';
import { useCircleSpin, useNewGroup } from '~/hooks/groups/useGroupEntry';
import { suggestedTitle } from '~/utils/groups/wording';

import { isComplete, TimerFields, timerRequestOf, type TimerDraft } from './TimerFields';

interface NewGroupSheetProps {
  circles: CircleState[];
  onClose: () => void;
}

export function NewGroupSheet({ circles, onClose }: NewGroupSheetProps): ReactElement {
  const { t } = useTranslation('groups');
  const creating = useNewGroup();
  const circleSpin = useCircleSpin();
  const [timer, setTimer] = useState<TimerDraft>({ time: null, whenAllPicked: false });
  const [title] = useState(() => suggestedTitle(new Date()));
  const { control, handleSubmit, formState } = useForm<NewGroup>({
    resolver: standardSchemaResolver(newGroupSchema),
    defaultValues: { title, oneVetoEach: false },
  });
  const create = handleSubmit((request) => {
    if (creating.isPending || !isComplete(timer)) return;
    creating.mutate({ ...request, ...timerRequestOf(timer) }, { onSuccess: onClose });
  });

  return (
    <Sheet
      title={t('newTitle')}
      hasDraft={formState.dirtyFields.title === true}
      onClose={onClose}
      footer={
        <>
          <ActionFailure error={creating.error} />
          <Button label={t('create')} busy={creating.isPending} onPress={create} />
        </>
      }>
      {circles.length > 0 && (
        <>
          <SectionTitle title={t('withCircle')} />
          <CircleRows circles={circles} onOpen={(id) => circleSpin.mutateAsync(id).then(onClose)} />
          <SectionTitle title={t('withOthers')} />
        </>
      )}
      <FormField
        control={control}
        name="title"
        label={t('titleField')}
        selectTextOnFocus
        returnKeyType="go"
        onSubmitEditing={() => create()}
      />
      <SectionTitle title={t('timer.title')} />
      <TimerFields value={timer} onChange={setTimer} />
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
    </Sheet>
  );
}
