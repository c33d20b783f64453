'use no memo';

import { EMPTY_STEP } from '@meal-decider/core/recipes/form';
import { MAX_STEPS } from '@meal-decider/core/recipes/recipe';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import ImagePlus from 'lucide-react-native/icons/image-plus';
import Trash from 'lucide-react-native/icons/trash';
import { useEffect, useRef, type ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '~/components/kit/Card';
import { FormField } from '~/components/kit/FormField';
import { IconButton } from '~/components/kit/IconButton';
import { useEditorRows, type EditorForm } from '~/hooks/recipes/useEditorRows';
import { useFormUndo } from '~/hooks/kit/useFormUndo';
import type { usePhotoPicker } from '~/hooks/photos/usePhotoPicker';

import { AddButton } from './AddButton';
import { PhotoTile } from './PhotoTile';

interface StepFieldsProps {
  form: EditorForm;
  photos: ReturnType<typeof usePhotoPicker>;
}

function StepPhoto({ form, photos, index }: StepFieldsProps & { index: number }): ReactElement {
  const { t } = useTranslation('recipes');
  const { value: url, onChange } = useController({
    control: form.control,
    name: `steps.${index}.photoUrl`,
  }).field;
  const number = index + 1;
  const offerUndo = useFormUndo();
  // The step may have moved, or got another photo, by the time of an Undo.
  const latest = useRef({ url, onChange });
  useEffect(() => {
    latest.current = { url, onChange };
  });

  function remove(): void {
    onChange(null);
    offerUndo(t('editor.removed'), () => !latest.current.url && latest.current.onChange(url));
  }

  return url ? (
    <PhotoTile url={url} removeLabel={t('editor.removeStepPhoto', { number })} onRemove={remove} />
  ) : (
    <IconButton
      icon={ImagePlus}
      tone="primary"
      label={t('editor.addStepPhoto', { number })}
      disabled={photos.isPicking}
      onPress={async () => onChange(await photos.pick())}
    />
  );
}

export function StepFields({ form, photos }: StepFieldsProps): ReactElement {
  const { t } = useTranslation('recipes');
  const { fields, append, swap, removeWithUndo } = useEditorRows(form, 'steps');
  return (
    <Card title={t('steps')} className="gap-2">
      {fields.map(({ id }, index) => {
        const number = index + 1;
        return (
          <View key={id} className="gap-1 border-b border-line pb-1">
            <FormField
              control={form.control}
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
      <AddButton
        label={t('editor.addStep')}
        disabled={fields.length >= MAX_STEPS}
        onPress={() => append(EMPTY_STEP)}
      />
    </Card>
  );
}
