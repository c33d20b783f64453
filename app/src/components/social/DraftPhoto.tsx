import ImagePlus from 'lucide-react-native/icons/image-plus';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '~/components/kit/Button';
import { FieldNote } from '~/components/kit/Field';
import { Photo } from '~/components/kit/Photo';
import { discardPhoto, usePhotoPicker } from '~/hooks/photos/usePhotoPicker';
import { usePhotoUri } from '~/hooks/photos/usePhotoUri';

import { POST_PHOTO } from './PostCard';

function Preview({ url }: { url: string }): ReactElement | null {
  const { t } = useTranslation('social');
  const uri = usePhotoUri(url);
  // Once it is replaced, posted or abandoned, nothing needs the device's copy.
  useEffect(() => () => void discardPhoto(url), [url]);
  return uri ? (
    <Photo url={uri} alt={t('compose.photo')} style={{ ...POST_PHOTO, width: 160 }} />
  ) : null;
}

interface DraftPhotoProps {
  /** Empty until one is picked. */
  url: string;
  error?: string;
  onPick: (url: string) => void;
}

export function DraftPhoto({ url, error, onPick }: DraftPhotoProps): ReactElement {
  const { t } = useTranslation('social');
  const { pick, isPicking } = usePhotoPicker();
  return (
    <View className="min-h-40 items-center justify-center gap-3 rounded-card border border-line p-4">
      {url ? <Preview url={url} /> : null}
      <Button
        compact
        variant="outline"
        className="max-w-full"
        icon={ImagePlus}
        label={t(url ? 'compose.changePhoto' : 'compose.addPhoto')}
        busy={isPicking}
        onPress={() => void pick().then((picked) => picked && onPick(picked))}
      />
      <FieldNote error={error} />
    </View>
  );
}
