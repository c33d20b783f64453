import { recipeChoice, type Choice } from '@meal-decider/core/food/choice';
import type { Recipe } from '@meal-decider/core/recipes/recipe';
import { NO_FILTER } from '@meal-decider/core/recipes/filter';
import Check from 'lucide-react-native/icons/check';
import Plus from 'lucide-react-native/icons/plus';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, View } from 'react-native';

import { EmptyState } from '~/components/kit/EmptyState';
import { LoadFailure } from '~/components/kit/Failure';
import { Icon } from '~/components/kit/Icon';
import { Skeleton } from '~/components/kit/Skeleton';
import { Tappable } from '~/components/kit/Tappable';
import { Text } from '~/components/kit/Text';
import { useBook } from '~/hooks/recipes/useBook';
import { useCatalogue } from '~/hooks/recipes/useCatalogue';
import { retryRecipes } from '~/hooks/recipes/useRecipesById';
import { dotted } from '~/utils/dotted';

import { describeRecipe } from './describe';
import { RecipeArt } from './RecipeArt';
import { RecipeSearchField } from './RecipeSearchField';

interface RecipePickerProps {
  /** What is chosen already. */
  held?: readonly Choice[];
  onPick: (choice: Choice) => void;
}

/** The body of a sheet: searches the person's book and the catalogue. It scrolls by itself. */
export function RecipePicker({ held = [], onPick }: RecipePickerProps): ReactElement {
  const { t } = useTranslation('recipes');
  const [q, setQ] = useState('');
  const search = useMemo(() => ({ ...NO_FILTER, q }), [q]);
  const book = useBook(search).recipes;
  const { recipes, error, isSearching, loadMore } = useCatalogue(search);
  const inBook = new Set(book.map(({ id }) => id));
  const isHeld = (id: string): boolean => held.some(({ refId }) => refId === id);

  function whenEmpty(): ReactElement {
    if (isSearching) return <Skeleton />;
    if (error && !recipes) return <LoadFailure error={error} onRetry={retryRecipes} />;
    return <EmptyState picture="bowl-with-spoon" title={t('noMatchTitle')} />;
  }

  return (
    <View className="flex-1 gap-2">
      <RecipeSearchField value={q} onChange={setQ} />
      <FlatList
        data={[...book, ...(recipes ?? []).filter(({ id }) => !inBook.has(id))]}
        keyboardShouldPersistTaps="handled"
        onEndReached={loadMore}
        ListEmptyComponent={whenEmpty()}
        renderItem={({ item }) => (
          <RecipeLine
            recipe={item}
            isHeld={isHeld(item.id)}
            isInBook={inBook.has(item.id)}
            onPick={onPick}
          />
        )}
      />
    </View>
  );
}

interface RecipeLineProps extends Pick<RecipePickerProps, 'onPick'> {
  recipe: Recipe;
  isHeld: boolean;
  isInBook: boolean;
}

function RecipeLine({ recipe, isHeld, isInBook, onPick }: RecipeLineProps): ReactElement {
  const { t } = useTranslation('recipes');
  return (
    <Tappable
      onPress={() => onPick(recipeChoice(recipe))}
      className="flex-row items-center gap-3 border-b border-line py-2">
      <RecipeArt recipe={recipe} height={48} className="w-12 rounded-field" />
      <View className="flex-1">
        <Text variant="label">{recipe.title}</Text>
        <Text variant="small" tone="muted">
          {dotted(isHeld && t('onWheel'), isInBook && t('inBook'), describeRecipe(recipe))}
        </Text>
      </View>
      <Icon icon={isHeld ? Check : Plus} tone="primary" />
    </Tappable>
  );
}
