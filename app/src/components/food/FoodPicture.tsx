import { PLAIN_PICTURE, type Picture } from '@meal-decider/core/food/pictures';
import type { ReactElement } from 'react';

import { Image } from '~/components/kit/Image';

import { foodPictures } from '../../../generated/pictures';

/** One of the food illustrations, as decoration. */
export function FoodPicture({
  picture,
  size,
}: {
  picture?: Picture | null;
  size: number;
}): ReactElement {
  return (
    <Image
      source={foodPictures[picture ?? PLAIN_PICTURE]}
      accessibilityLabel=""
      accessible={false}
      style={{ width: size, height: size }}
    />
  );
}
