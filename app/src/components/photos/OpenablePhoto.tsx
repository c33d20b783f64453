import { thumbnailOf } from '@meal-decider/core/media/photo';
import { useState, type ComponentProps, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Photo } from '~/components/kit/Photo';
import { Sheet } from '~/components/kit/Sheet';
import { Tappable } from '~/components/kit/Tappable';
import { colors } from '~/theme/tokens';

interface OpenablePhotoProps extends Pick<
  ComponentProps<typeof Photo>,
  'url' | 'style' | 'onError'
> {
  alt: string;
  /** Shows the thumbnail until it is opened. */
  small?: boolean;
}

/** A photo cut to its frame, which a tap shows whole. */
export function OpenablePhoto({ url, alt, small, ...photo }: OpenablePhotoProps): ReactElement {
  const { t } = useTranslation('social');
  const [opened, setOpened] = useState<string>();
  return (
    <>
      <Tappable aria-label={alt} onPress={() => setOpened(url)}>
        <Photo url={small ? thumbnailOf(url) : url} alt={alt} {...photo} />
      </Tappable>
      {/* A list reuses this component for other photos. */}
      {opened === url && (
        <Sheet tall scroll={false} title={t('photo')} onClose={() => setOpened(undefined)}>
          <View className="-mx-5 flex-1">
            <Photo
              url={url}
              alt={alt}
              contentFit="contain"
              style={{ flex: 1, backgroundColor: colors.ink }}
            />
          </View>
        </Sheet>
      )}
    </>
  );
}
