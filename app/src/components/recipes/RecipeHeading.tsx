import type { Recipe } from '@meal-decider/core/recipes/recipe';
import Clock from 'lucide-react-native/icons/clock';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { Badge } from '~/components/kit/Badge';
import { Icon } from '~/components/kit/Icon';
import { Photo } from '~/components/kit/Photo';
import { Text } from '~/components/kit/Text';
import { scaled, useColumnWidth } from '~/theme/sizes';
import { radii } from '~/theme/tokens';

import { describeRecipe } from './describe';
import { RecipeArt } from './RecipeArt';

const FRAME_PADDING = 32;
/** Leaves the next photo peeking in, which shows that the row scrolls. */
const PEEK = 40;

function Gallery({ recipe: { title, photoUrls, authorId } }: { recipe: Recipe }): ReactElement {
  const { t } = useTranslation('recipes');
  const width = useColumnWidth() - FRAME_PADDING - (photoUrls.length > 1 ? PEEK : 0);
  return (
    <ScrollView
      horizontal
      focusable={photoUrls.length > 1}
      className="grow-0"
      contentContainerClassName="gap-2">
      {photoUrls.map((url, index) => (
        <Photo
          key={url}
          url={url}
          keepsOffline={!authorId}
          alt={t('photoOf', { number: index + 1, title })}
          style={{ width, height: scaled(210), borderRadius: radii.card }}
        />
      ))}
    </ScrollView>
  );
}

export function RecipeHeading({ recipe, isOwn }: { recipe: Recipe; isOwn: boolean }): ReactElement {
  const { t } = useTranslation(['recipes', 'kit']);
  return (
    <>
      {recipe.photoUrls.length > 0 ? (
        <Gallery recipe={recipe} />
      ) : (
        <RecipeArt recipe={recipe} height={scaled(170)} className="rounded-card" />
      )}
      <View className="gap-1">
        <Text variant="title" role="heading" aria-level={2}>
          {recipe.title}
        </Text>
        <View className="flex-row items-center gap-1.5">
          {recipe.cookMinutes !== null && <Icon icon={Clock} size={16} tone="muted" />}
          <Text tone="muted" className="shrink">
            {describeRecipe(recipe)}
          </Text>
        </View>
        <View className="flex-row flex-wrap gap-1.5 pt-1">
          {isOwn && <Badge ground="surfaceDim" label={t(recipe.isPublic ? 'shared' : 'private')} />}
          {recipe.dietTags.map((diet) => (
            <Badge key={diet} label={t(`kit:diets.${diet}`)} />
          ))}
        </View>
      </View>
    </>
  );
}
