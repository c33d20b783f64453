import type { Recipe } from '@meal-decider/core/recipes/recipe';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ListRow } from '~/components/kit/ListRow';
import { Sheet } from '~/components/kit/Sheet';
import { Text } from '~/components/kit/Text';
import { describeRecipe } from '~/components/recipes/describe';
import { RecipeArt } from '~/components/recipes/RecipeArt';
import { useSettings } from '~/hooks/settings/useSettings';

interface CookSheetProps {
  label: string;
  recipes: readonly Recipe[];
  onClose: () => void;
}

/** A result's recipes. The Recipes tab could not list them, as it gives free users one diet. */
export function CookSheet({ label, recipes, onClose }: CookSheetProps): ReactElement {
  const { t } = useTranslation('wheel');
  const navigation = useNavigation();
  const { diets } = useSettings();
  return (
    <Sheet title={t('cookTitle', { label })} onClose={onClose}>
      {diets.length > 0 && (
        <Text variant="small" tone="muted">
          {t('suitYourDiets')}
        </Text>
      )}
      <View>
        {recipes.map((recipe) => (
          <ListRow
            key={recipe.id}
            title={recipe.title}
            detail={describeRecipe(recipe)}
            leading={<RecipeArt recipe={recipe} height={48} className="w-12 rounded-field" />}
            last={recipe === recipes.at(-1)}
            onPress={() => navigation.navigate('RecipeDetail', { id: recipe.id })}
          />
        ))}
      </View>
    </Sheet>
  );
}
