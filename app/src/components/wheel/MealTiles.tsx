import type { Choice } from '@meal-decider/core/food/choice';
import { useNavigation } from '@react-navigation/native';
import ChefHat from 'lucide-react-native/icons/chef-hat';
import MapPin from 'lucide-react-native/icons/map-pin';
import ShoppingBag from 'lucide-react-native/icons/shopping-bag';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconCircle, type LucideIcon } from '~/components/kit/Icon';
import { Tappable } from '~/components/kit/Tappable';
import { Text } from '~/components/kit/Text';
import { useTextRoom } from '~/hooks/kit/useTextRoom';
import { searchMaps } from '~/hooks/places/mapsApp';
import { useMatchingPlaces, useMatchingRecipes } from '~/hooks/wheel/useMealMatches';
import type { OutingKind } from '~/hooks/wheel/useOutings';

export type OnOuting = (kind: OutingKind) => Promise<void> | undefined;

const TILE_WIDTH = 84;

interface TileProps {
  icon: LucideIcon;
  label: string;
  detail: string;
  onPress: () => unknown;
}

function Tile({ icon, label, detail, onPress }: TileProps): ReactElement {
  return (
    <View style={useTextRoom(TILE_WIDTH)}>
      <Tappable
        onPress={() => onPress()}
        className="items-center rounded-card border border-line px-1 pb-2.5 pt-3 web:grow">
        <IconCircle icon={icon} />
        <Text variant="label" className="pt-1 text-center">
          {label}
        </Text>
        <Text variant="captionLabel" tone="muted" className="text-center">
          {detail}
        </Text>
      </Tappable>
    </View>
  );
}

/** Cook it, Go out and Order in, for a result that is only words or a cuisine. */
export function MealTiles({
  choice,
  onOuting,
}: {
  choice: Choice;
  onOuting: OnOuting;
}): ReactElement {
  const { t } = useTranslation('wheel');
  const { kind, label, refId } = choice;
  const room = useTextRoom(TILE_WIDTH);
  const { recipes, loading } = useMatchingRecipes(choice);
  const { count, hasMore, show } = useMatchingPlaces(choice);
  const navigation = useNavigation();
  const cuisine = kind === 'cuisine' && refId;

  function goOut(): ReturnType<OnOuting> {
    if (count > 0) show();
    else searchMaps(label);
    return onOuting('dining_out');
  }
  function orderIn(): ReturnType<OnOuting> {
    searchMaps(t('deliveryOf', { label }));
    return onOuting('delivery');
  }

  return (
    <View className="flex-row flex-wrap gap-2 pb-1">
      {/* Most results have recipes, so their place is kept and the others need not move. */}
      {loading && <View style={room} />}
      {recipes.length > 0 && (
        <Tile
          icon={ChefHat}
          label={t('cookIt')}
          detail={t('recipeCount', { count: recipes.length })}
          onPress={() => navigation.navigate('CookIt', cuisine ? { cuisine } : { label })}
        />
      )}
      <Tile
        icon={MapPin}
        label={t('goOut')}
        detail={count > 0 ? t(hasMore ? 'manyPlaces' : 'placeCount', { count }) : t('searchInMaps')}
        onPress={goOut}
      />
      <Tile icon={ShoppingBag} label={t('orderIn')} detail={t('searchInMaps')} onPress={orderIn} />
    </View>
  );
}
