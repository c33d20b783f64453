import { characters } from '@meal-decider/core/common/text';
import type { ReactElement } from 'react';
import { View, type ImageStyle } from 'react-native';

import { useRemovedIds } from '~/hooks/sync/postponedRemovals';
import { colorFor } from '~/theme/colorFor';
import { avatarColors } from '~/theme/tokens';

import { Photo } from './Photo';
import { Text } from './Text';

interface AvatarProps {
  name: string;
  photoUrl?: string | null;
  size?: number;
  /** By default the colour follows from the name. */
  color?: string;
}

const circleOf = (size: number): ImageStyle => ({
  width: size,
  height: size,
  borderRadius: size / 2,
});

export function Avatar({ photoUrl, size = 36, ...initial }: AvatarProps): ReactElement {
  const withoutPicture = <Initial size={size} {...initial} />;
  if (!photoUrl) return withoutPicture;
  return <Picture url={photoUrl} size={size} whenRemoved={withoutPicture} />;
}

interface PictureProps {
  url: string;
  size: number;
  whenRemoved: ReactElement;
}

function Picture({ url, size, whenRemoved }: PictureProps): ReactElement {
  const isRemoved = useRemovedIds('picture').includes(url);
  return isRemoved ? whenRemoved : <Photo url={url} style={circleOf(size)} />;
}

function Initial({ name, size, color }: AvatarProps & { size: number }): ReactElement {
  return (
    <View
      aria-hidden
      className="items-center justify-center"
      style={[circleOf(size), { backgroundColor: color ?? colorFor(name, avatarColors) }]}>
      <Text
        variant="strong"
        tone="onDark"
        allowFontScaling={false}
        style={{ fontSize: size * 0.42, lineHeight: size * 0.6 }}>
        {characters(name)[0]?.toUpperCase()}
      </Text>
    </View>
  );
}
