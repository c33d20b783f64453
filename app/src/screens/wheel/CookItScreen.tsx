import { cuisineChoice, type Choice } from '@meal-decider/core/food/choice';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { EmptyState } from '~/components/kit/EmptyState';
import { ListRow } from '~/components/kit/ListRow';
import { Skeleton } from '~/components/kit/Skeleton';
import { Text } from '~/components/kit/Text';
import { describeRecipe } from '~/components/recipes/describe';
import { RecipeArt } from '~/components/recipes/RecipeArt';
import { useSettings } from '~/hooks/settings/useSettings';
import { useMatchingRecipes } from '~/hooks/wheel/useMealMatches';
import { InnerFrame } from '~/layouts/InnerFrame';
import { openTab } from '~/navigation/openTab';
import type { ScreenProps } from '~/navigation/screenTable';

/** A result's recipes. The Recipes tab could not list them, as it gives free users one diet. */
export function CookItScreen({ route }: ScreenProps<'CookIt'>): ReactElement {
  const { t } = useTranslation('wheel');
  const navigation = useNavigation();
  const { label = '', cuisine } = route.params ?? {};
  const choice: Choice = cuisine ? cuisineChoice(cuisine) : { kind: 'text', label };
  const { recipes, loading } = useMatchingRecipes(choice);
  const { diets } = useSettings();
  const browse = { label: t('allRecipes'), onPress: () => openTab('Recipes') };
  return (
    <InnerFrame title={choice.label || t('cookIt')}>
      {loading && <Skeleton />}
      {!loading && recipes.length === 0 && (
        <EmptyState picture="bowl-with-spoon" title={t('noRecipes')} action={browse} />
      )}
      {recipes.length > 0 && (
        <Text variant="small" tone="muted" className="text-center">
          {t(diets.length > 0 ? 'suitingCount' : 'recipeCount', { count: recipes.length })}
        </Text>
      )}
      <View>
        {recipes.map((recipe) => (
          <ListRow
            key={recipe.id}
            title={recipe.title}
            detail={describeRecipe(recipe)}
            leading={<RecipeArt recipe={recipe} height={56} className="w-14 rounded-field" />}
            last={recipe === recipes.at(-1)}
            onPress={() => navigation.navigate('RecipeDetail', { id: recipe.id })}
          />
        ))}
      </View>
    </InnerFrame>
  );
}
