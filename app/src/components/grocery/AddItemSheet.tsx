'use no memo';

import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import { manualItemSchema, type ManualItem } from '@meal-decider/core/grocery/item';
import { useEffect, useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '~/components/kit/Button';
import { ActionFailure } from '~/components/kit/Failure';
import { FormField } from '~/components/kit/FormField';
import { Sheet } from '~/components/kit/Sheet';

interface AddItemSheetProps {
  onAdd: (item: ManualItem) => Promise<void>;
  onClose: () => void;
}

export function AddItemSheet({ onAdd, onClose }: AddItemSheetProps): ReactElement {
  const { t } = useTranslation('planner');
  const [hasInput, setHasInput] = useState(false);

  return (
    <Sheet title={t('grocery.add')} opensKeyboard hasDraft={hasInput} onClose={onClose}>
      <ItemForm onInput={setHasInput} onAdd={(item) => onAdd(item).then(onClose)} />
    </Sheet>
  );
}

interface ItemFormProps extends Pick<AddItemSheetProps, 'onAdd'> {
  onInput: (hasInput: boolean) => void;
}

function ItemForm({ onAdd, onInput }: ItemFormProps): ReactElement {
  const { t } = useTranslation('planner');
  const [failure, setFailure] = useState<unknown>();
  const { control, handleSubmit, formState } = useForm({
    resolver: standardSchemaResolver(manualItemSchema),
    defaultValues: { name: '', quantity: '', unit: '' },
  });
  const { isDirty, isSubmitting } = formState;
  useEffect(() => onInput(isDirty), [onInput, isDirty]);

  function submit(): void {
    if (!isSubmitting) void handleSubmit((item) => onAdd(item).catch(setFailure))();
  }

  const shared = { control, returnKeyType: 'done', onSubmitEditing: submit } as const;
  return (
    <>
      <FormField {...shared} name="name" label={t('grocery.name')} autoFocus />
      <View className="flex-row gap-3">
        <FormField
          {...shared}
          name="quantity"
          className="flex-1"
          label={t('grocery.amount')}
          keyboardType="numbers-and-punctuation"
        />
        <FormField
          {...shared}
          name="unit"
          className="flex-1"
          label={t('grocery.unit')}
          autoCapitalize="none"
        />
      </View>
      <ActionFailure error={failure} />
      <Button label={t('grocery.addToList')} busy={isSubmitting} onPress={submit} />
    </>
  );
}
