import type { Choice } from '@meal-decider/core/food/choice';
import { pictureFor } from '@meal-decider/core/wheel/picture';
import type { ReactElement } from 'react';

import { FoodPicture } from '~/components/food/FoodPicture';

export function ChoicePicture({
  choice,
  size = 30,
}: {
  choice: Choice;
  size?: number;
}): ReactElement {
  return <FoodPicture picture={pictureFor(choice)} size={size} />;
}
