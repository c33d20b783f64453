import type { ImageProps } from 'expo-image';
import type { ReactElement } from 'react';

import { usePhotoCopy, usePhotoUri } from '~/hooks/photos/usePhotoUri';
import { colors } from '~/theme/tokens';

import { Image } from './Image';

interface PhotoProps extends Pick<ImageProps, 'style' | 'contentFit' | 'onError'> {
  /** A server path, or the address of a picture on this device. */
  url: string;
  /** Left out where the text beside the photo says the same. */
  alt?: string;
  /** Keeps it on a phone's disk. Never for another person's photo, which they may delete. */
  keepsOffline?: boolean;
}

export function Photo({
  url,
  alt = '',
  contentFit = 'cover',
  style,
  keepsOffline,
  onError,
}: PhotoProps): ReactElement {
  const uri = usePhotoUri(url);
  const [copy, lookForCopy] = usePhotoCopy(url);
  return (
    <Image
      source={copy ?? uri}
      recyclingKey={url}
      cachePolicy={keepsOffline ? 'disk' : 'memory'}
      accessibilityLabel={alt}
      accessible={alt !== ''}
      contentFit={contentFit}
      onError={onError ?? lookForCopy}
      style={[{ backgroundColor: colors.surfaceDim }, style]}
    />
  );
}
