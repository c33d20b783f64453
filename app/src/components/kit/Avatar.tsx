import { characters } from '@meal-decider/core/common/text';
import type { ReactElement } from 'react';
import { View } from 'react-native';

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

export function Avatar({ name, photoUrl, size = 36, color }: AvatarProps): ReactElement {
  const circle = { width: size, height: size, borderRadius: size / 2 };
  if (photoUrl) return <Photo url={photoUrl} style={circle} />;
  return (
    <View
      aria-hidden
      className="items-center justify-center"
      style={[circle, { backgroundColor: color ?? colorFor(name, avatarColors) }]}>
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
