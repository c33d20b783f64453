import { recipeChoice, type Choice } from '@meal-decider/core/food/choice';
import { NO_FILTER } from '@meal-decider/core/recipes/search';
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

import { describeRecipe } from './describe';
import { RecipeArt } from './RecipeArt';
import { RecipeSearchField } from './RecipeSearchField';

/** The body of a sheet: searches the person's book and the catalogue. It scrolls by itself. */
export function RecipePicker({ onPick }: { onPick: (choice: Choice) => void }): ReactElement {
  const { t } = useTranslation('recipes');
  const [q, setQ] = useState('');
  const search = useMemo(() => ({ ...NO_FILTER, q }), [q]);
  const book = useBook(search).recipes;
  const { recipes, error, isSearching, loadMore } = useCatalogue(search);
  const inBook = new Set(book.map(({ id }) => id));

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
          <Tappable
            onPress={() => onPick(recipeChoice(item))}
            className="flex-row items-center gap-3 border-b border-line py-2">
            <RecipeArt recipe={item} height={48} className="w-12 rounded-field" />
            <View className="flex-1">
              <Text variant="label">{item.title}</Text>
              <Text variant="small" tone="grey">
                {[inBook.has(item.id) && t('inBook'), describeRecipe(item)]
                  .filter(Boolean)
                  .join(' · ')}
              </Text>
            </View>
            <Icon icon={Plus} tone="red" />
          </Tappable>
        )}
      />
    </View>
  );
}
