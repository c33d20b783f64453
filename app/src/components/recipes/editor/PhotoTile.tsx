import { thumbnailOf } from '@meal-decider/core/media/photo';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { IconButton } from '~/components/kit/IconButton';
import { Photo } from '~/components/kit/Photo';
import { radii } from '~/theme/tokens';

interface PhotoTileProps {
  url: string;
  removeLabel: string;
  onRemove: () => void;
}

export function PhotoTile({ url, removeLabel, onRemove }: PhotoTileProps): ReactElement {
  return (
    <View className="self-start">
      <Photo
        keepsOffline
        url={thumbnailOf(url)}
        style={{ width: 120, height: 104, borderRadius: radii.field }}
      />
      <IconButton
        icon={X}
        tone="ink"
        label={removeLabel}
        onPress={onRemove}
        className="absolute end-1 top-1 bg-surface"
      />
    </View>
  );
}
