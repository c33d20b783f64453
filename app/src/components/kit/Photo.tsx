import { Image, type ImageProps } from 'expo-image';
import type { ReactElement } from 'react';

import { usePhotoUri } from '~/hooks/photos/usePhotoUri';
import { colors } from '~/theme/tokens';

interface PhotoProps extends Pick<ImageProps, 'style' | 'contentFit'> {
  /** A server path, or the address of a picture on this device. */
  url: string;
  /** Left out where the text beside the photo says the same. */
  alt?: string;
}

export function Photo({ url, alt = '', contentFit = 'cover', style }: PhotoProps): ReactElement {
  const uri = usePhotoUri(url);
  return (
    <Image
      source={uri}
      recyclingKey={url}
      accessibilityLabel={alt}
      accessible={alt !== ''}
      contentFit={contentFit}
      style={[{ backgroundColor: colors.mist }, style]}
    />
  );
}
