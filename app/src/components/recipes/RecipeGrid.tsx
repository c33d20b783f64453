import type { Recipe } from '@meal-decider/core/recipes/recipe';
import { useNavigation } from '@react-navigation/native';
import { FlashList, type FlashListProps } from '@shopify/flash-list';
import Clock from 'lucide-react-native/icons/clock';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AfterPaint } from '~/components/kit/AfterPaint';
import { Icon } from '~/components/kit/Icon';
import { Tappable } from '~/components/kit/Tappable';
import { Text } from '~/components/kit/Text';
import type { BareTitle } from '~/hooks/recipes/useBook';
import { useColumnWidth } from '~/theme/sizes';
import { cardShadow } from '~/theme/tokens';

import { describeMinutes } from './describe';
import { RecipeArt } from './RecipeArt';

type Tile = Recipe | BareTitle;

const ART_HEIGHT_SHARE = 0.35;
const PADDING = { paddingHorizontal: 10, paddingBottom: 10 };

function RecipeTile({ tile }: { tile: Tile }): ReactElement {
  const { t } = useTranslation('recipes');
  const navigation = useNavigation();
  const height = Math.round(useColumnWidth() * ART_HEIGHT_SHARE);
  const isBare = 'status' in tile;
  const caption = isBare
    ? t(`bare.${tile.status}`)
    : tile.cookMinutes && describeMinutes(tile.cookMinutes);
  return (
    <View className="grow p-1.5">
      <Tappable
        testID="recipe-card"
        onPress={() => navigation.navigate('RecipeDetail', { id: tile.id })}
        className="grow rounded-card bg-surface"
        style={{ boxShadow: cardShadow }}>
        <RecipeArt
          recipe={{ photoUrls: [], ...tile }}
          height={height}
          className={`rounded-t-card ${isBare ? 'opacity-40' : ''}`}
        />
        <View className="grow justify-between gap-0.5 px-3 py-2.5">
          <Text variant="smallStrong" numberOfLines={3}>
            {tile.title}
          </Text>
          {caption ? (
            <View className="flex-row items-center gap-1">
              {!isBare && <Icon icon={Clock} size={14} tone="muted" />}
              <Text variant="caption" tone="muted" className="shrink">
                {caption}
              </Text>
            </View>
          ) : null}
        </View>
      </Tappable>
    </View>
  );
}

const renderTile = ({ item }: { item: Tile }): ReactElement => <RecipeTile tile={item} />;

type RecipeGridProps = Pick<
  FlashListProps<Tile>,
  'data' | 'onEndReached' | 'ListHeaderComponent' | 'ListEmptyComponent'
>;

export function RecipeGrid(props: RecipeGridProps): ReactElement {
  return (
    <AfterPaint>
      <FlashList
        {...props}
        numColumns={2}
        renderItem={renderTile}
        keyExtractor={({ id }) => id}
        onEndReachedThreshold={2}
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={PADDING}
      />
    </AfterPaint>
  );
}
