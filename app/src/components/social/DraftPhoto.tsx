import ImagePlus from 'lucide-react-native/icons/image-plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '~/components/kit/Button';
import { FieldNote } from '~/components/kit/Field';
import { Photo } from '~/components/kit/Photo';
import { radii } from '~/theme/tokens';

const PREVIEW = { width: 160, height: 160, borderRadius: radii.card };

interface DraftPhotoProps {
  /** Empty until one is picked. */
  url: string;
  error?: string;
  isPicking: boolean;
  onPick: () => void;
}

export function DraftPhoto({ url, error, isPicking, onPick }: DraftPhotoProps): ReactElement {
  const { t } = useTranslation('social');
  return (
    <View className="min-h-40 items-center justify-center gap-3 rounded-card border border-line p-4">
      {url ? <Photo url={url} alt={t('compose.photo')} style={PREVIEW} /> : null}
      <Button
        compact
        variant="outline"
        className="max-w-full"
        icon={ImagePlus}
        label={t(url ? 'compose.changePhoto' : 'compose.addPhoto')}
        busy={isPicking}
        onPress={onPick}
      />
      <FieldNote error={error} />
    </View>
  );
}
