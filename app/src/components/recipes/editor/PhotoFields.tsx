'use no memo';

import { MAX_PHOTOS } from '@meal-decider/core/recipes/recipe';
import ImagePlus from 'lucide-react-native/icons/image-plus';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '~/components/kit/Card';
import { useFormUndo } from '~/hooks/kit/useFormUndo';
import type { usePhotoPicker } from '~/hooks/photos/usePhotoPicker';
import type { EditorForm } from '~/hooks/recipes/useEditorRows';

import { AddButton } from './AddButton';
import { PhotoTile } from './PhotoTile';

export function PhotoFields({
  form,
  photos,
}: {
  form: EditorForm;
  photos: ReturnType<typeof usePhotoPicker>;
}): ReactElement {
  const { t } = useTranslation('recipes');
  const { value: urls, onChange } = useController({
    control: form.control,
    name: 'photoUrls',
  }).field;
  const offerUndo = useFormUndo();

  async function add(): Promise<void> {
    const url = await photos.pick();
    if (url) onChange([...form.getValues('photoUrls'), url]);
  }

  function remove(url: string, index: number): void {
    onChange(urls.filter((other) => other !== url));
    offerUndo(t('editor.removed'), () => {
      const now = form.getValues('photoUrls');
      if (now.length >= MAX_PHOTOS) return false;
      return onChange([...now.slice(0, index), url, ...now.slice(index)]);
    });
  }

  return (
    <Card title={t('editor.photos')} className="gap-2">
      {urls.length > 0 && (
        <View className="flex-row flex-wrap gap-2">
          {urls.map((url, index) => (
            <PhotoTile
              key={url}
              url={url}
              removeLabel={t('editor.removePhoto', { number: index + 1 })}
              onRemove={() => remove(url, index)}
            />
          ))}
        </View>
      )}
      <AddButton
        icon={ImagePlus}
        label={t('editor.addPhoto')}
        busy={photos.isPicking}
        disabled={urls.length >= MAX_PHOTOS}
        onPress={add}
      />
    </Card>
  );
}
