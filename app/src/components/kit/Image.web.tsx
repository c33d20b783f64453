import type { ImageProps } from 'expo-image';
import type { ReactElement } from 'react';
import { View, type ViewStyle } from 'react-native';

/** A plain picture element, which is far quicker to fetch and to mount than Expo's. */
export function Image({
  source,
  accessibilityLabel,
  contentFit = 'cover',
  contentPosition,
  style,
  onError,
}: ImageProps): ReactElement {
  const src = typeof source === 'string' ? source : (source as { uri?: string } | null)?.uri;
  const fit = { objectFit: contentFit, objectPosition: contentPosition as string | undefined };
  return (
    <View style={[{ overflow: 'hidden' }, style as ViewStyle]}>
      {src ? (
        <img
          // A recycled row must not show its last picture while the next one loads.
          key={src}
          src={src}
          alt={accessibilityLabel}
          decoding="async"
          draggable={false}
          onError={() => onError?.({ error: 'The picture did not load' })}
          style={{ position: 'absolute', width: '100%', height: '100%', ...fit }}
        />
      ) : null}
    </View>
  );
}
