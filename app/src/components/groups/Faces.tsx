import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Avatar } from '~/components/kit/Avatar';
import { Text } from '~/components/kit/Text';
import type { Owner } from '~/components/wheel/SliceLabel';

interface FacesProps {
  faces: readonly Owner[];
  /** Any further people are only counted. */
  most: number;
  onDark?: boolean;
}

/** Overlapping avatars, as decoration beside words that say the same. */
export function Faces({ faces, most, onDark }: FacesProps): ReactElement {
  const shown = faces.length > most ? faces.slice(0, most - 1) : faces;
  const ring = `-ms-1.5 rounded-full border-2 ${onDark ? 'border-ink' : 'border-surface'}`;
  return (
    <View aria-hidden className="max-w-full flex-row flex-wrap ps-1">
      {shown.map(({ name, photoUrl, color }, nth) => (
        <View key={nth} className={ring}>
          <Avatar {...{ name, photoUrl, color }} size={28} />
        </View>
      ))}
      {shown.length < faces.length && (
        <View className={`${ring} h-8 w-8 items-center justify-center bg-line`}>
          <Text variant="captionLabel" allowFontScaling={false} style={{ fontSize: 11 }}>
            +{faces.length - shown.length}
          </Text>
        </View>
      )}
    </View>
  );
}
