import type { PlaceSnapshot } from '@meal-decider/core/places/snapshot';
import Heart from 'lucide-react-native/icons/heart';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '~/components/kit/IconButton';
import { useFavourite } from '~/hooks/places/useFavourite';

export function FavouriteButton({ place }: { place: PlaceSnapshot }): ReactElement {
  const { t } = useTranslation('places');
  const { isFavourite, toggle } = useFavourite(place);
  return (
    <IconButton
      icon={Heart}
      tone="primary"
      filled={isFavourite}
      label={t(isFavourite ? 'favourites.remove' : 'favourites.add', { name: place.name })}
      onPress={toggle}
    />
  );
}
