import type { RecipeSearch } from '@meal-decider/core/recipes/filter';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Callout } from '~/components/kit/Callout';
import { EmptyState } from '~/components/kit/EmptyState';
import { LoadFailure } from '~/components/kit/Failure';
import { Skeleton } from '~/components/kit/Skeleton';
import { useBook } from '~/hooks/recipes/useBook';
import type { CatalogueView } from '~/hooks/recipes/useCatalogue';
import { retryRecipes } from '~/hooks/recipes/useRecipesById';
import { isNoConnection, isOutOfReach } from '~/utils/failure';

import { RecipeGrid } from './RecipeGrid';

const WAITING = (
  <View className="p-1.5">
    <Skeleton rows={3} height={150} />
  </View>
);

function NoMatch({ onShowAll }: { onShowAll: () => void }): ReactElement {
  const { t } = useTranslation('recipes');
  return (
    <EmptyState
      picture="bowl-with-spoon"
      title={t('noMatchTitle')}
      message={t('noMatchMessage')}
      action={{ label: t('showAll'), onPress: onShowAll }}
    />
  );
}

export function CatalogueList({
  catalogue,
  onShowAll,
}: {
  catalogue: CatalogueView;
  onShowAll: () => void;
}): ReactElement {
  const { t } = useTranslation(['recipes', 'kit', 'sync']);
  const { recipes, error, isSearching, loadMore } = catalogue;
  if (error && !recipes) return <LoadFailure error={error} onRetry={retryRecipes} />;
  const offlineNote = (
    <View className="p-1.5">
      <Callout
        kind="quiet"
        message={`${t(isNoConnection(error) ? 'kit:noConnection' : 'sync:serverDown')}. ${t('builtInOnly')}`}
      />
    </View>
  );
  return (
    <RecipeGrid
      data={recipes}
      onEndReached={loadMore}
      ListHeaderComponent={isOutOfReach(error) ? offlineNote : null}
      ListEmptyComponent={isSearching ? WAITING : <NoMatch onShowAll={onShowAll} />}
    />
  );
}

export function BookList({
  search,
  onShowAll,
}: {
  search: RecipeSearch;
  onShowAll: () => void;
}): ReactElement {
  const { t } = useTranslation('recipes');
  const navigation = useNavigation();
  const { recipes, bareTitles, isEmpty, loading } = useBook(search);
  const whenEmpty = isEmpty ? (
    <EmptyState
      picture="pot-of-food"
      title={t('emptyBookTitle')}
      message={t('emptyBookMessage')}
      action={{ label: t('write'), onPress: () => navigation.navigate('RecipeEditor') }}
    />
  ) : (
    <NoMatch onShowAll={onShowAll} />
  );
  return (
    <RecipeGrid
      data={[...recipes, ...bareTitles]}
      ListEmptyComponent={loading ? WAITING : whenEmpty}
    />
  );
}
