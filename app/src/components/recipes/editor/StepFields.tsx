import { EMPTY_STEP } from '@meal-decider/core/recipes/form';
import { MAX_STEPS } from '@meal-decider/core/recipes/recipe';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import ImagePlus from 'lucide-react-native/icons/image-plus';
import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { useController, useFieldArray } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '~/components/kit/Button';
import { Card } from '~/components/kit/Card';
import { FormField } from '~/components/kit/FormField';
import { IconButton } from '~/components/kit/IconButton';
import { showNotice } from '~/hooks/kit/notices';
import type { EditorPhotos } from '~/hooks/recipes/useEditorPhotos';

import type { EditorPartProps } from './form';
import { PhotoTile } from './PhotoTile';

type StepFieldsProps = EditorPartProps & { photos: EditorPhotos };

function StepPhoto({ form, photos, index }: StepFieldsProps & { index: number }): ReactElement {
  const { t } = useTranslation('recipes');
  const { value: url, onChange } = useController({
    control: form.control,
    name: `steps.${index}.photoUrl`,
  }).field;
  const number = index + 1;
  return url ? (
    <PhotoTile
      url={url}
      removeLabel={t('editor.removeStepPhoto', { number })}
      onRemove={() => onChange(null)}
    />
  ) : (
    <IconButton
      icon={ImagePlus}
      tone="red"
      label={t('editor.addStepPhoto', { number })}
      disabled={photos.isPicking}
      onPress={async () => onChange(await photos.pick())}
    />
  );
}

export function StepFields({ form, photos }: StepFieldsProps): ReactElement {
  const { t } = useTranslation(['recipes', 'kit']);
  const { control, getValues } = form;
  const { fields, append, insert, remove, swap } = useFieldArray({ control, name: 'steps' });

  function removeWithUndo(index: number): void {
    const row = getValues(`steps.${index}`);
    remove(index);
    showNotice(t('editor.removed'), { label: t('kit:undo'), onPress: () => insert(index, row) });
  }

  return (
    <Card title={t('steps')} className="gap-2">
      {fields.map(({ id }, index) => {
        const number = index + 1;
        return (
          <View key={id} className="gap-1 border-b border-line pb-1">
            <FormField
              control={control}
              name={`steps.${index}.text`}
              label={t('editor.step', { number })}
              multiline
            />
            <View className="flex-row items-start">
              <View className="flex-1 items-start">
                <StepPhoto form={form} photos={photos} index={index} />
              </View>
              <IconButton
                icon={ArrowUp}
                label={t('editor.moveStepUp', { number })}
                disabled={index === 0 || photos.isPicking}
                onPress={() => swap(index, index - 1)}
              />
              <IconButton
                icon={Trash}
                label={t('editor.removeStep', { number })}
                disabled={fields.length === 1 || photos.isPicking}
                onPress={() => removeWithUndo(index)}
              />
            </View>
          </View>
        );
      })}
      <Button
        variant="text"
        icon={Plus}
        className="self-start"
        label={t('editor.addStep')}
        disabled={fields.length >= MAX_STEPS}
        onPress={() => append(EMPTY_STEP)}
      />
    </Card>
  );
}
