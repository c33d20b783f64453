import { cuisineKey, cuisineName } from '@meal-decider/core/food/cuisines';
import { countFilters, fitSearch, NO_FILTER } from '@meal-decider/core/recipes/filter';
import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import { Fragment, useEffect, useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';

import { BannerSlot } from '~/components/ads/BannerSlot';
import { LeftOutFilters } from '~/components/filters/LeftOutFilters';
import { Button } from '~/components/kit/Button';
import { Chip } from '~/components/kit/Chip';
import { describeMinutes } from '~/components/recipes/describe';
import { RecipeFilterSheet } from '~/components/recipes/RecipeFilterSheet';
import { BookList, CatalogueList } from '~/components/recipes/RecipeLists';
import { RecipeSearchField } from '~/components/recipes/RecipeSearchField';
import { useTier } from '~/hooks/billing/useTier';
import { useCatalogue } from '~/hooks/recipes/useCatalogue';
import { TabFrame } from '~/layouts/TabFrame';
import type { ScreenProps } from '~/navigation/screenTable';

export function RecipesScreen({ route }: ScreenProps<'Recipes'>): ReactElement {
  const { t } = useTranslation(['recipes', 'kit']);
  const navigation = useNavigation();
  const tier = useTier();
  const [list, setList] = useState<'catalogue' | 'book'>('catalogue');
  const [q, setQ] = useState('');
  const [chosen, setChosen] = useState(NO_FILTER);
  const [isFiltering, setFiltering] = useState(false);
  const { search, leftOut } = useMemo(() => fitSearch({ ...chosen, q }, tier), [chosen, tier, q]);
  const catalogue = useCatalogue(search);

  // A cuisine from the wheel starts a fresh search, and is then the person's to change.
  const asked = route.params?.cuisine;
  const [lastAsked, setLastAsked] = useState<string>();
  if (asked !== lastAsked) {
    setLastAsked(asked);
    if (asked) {
      setChosen({ ...NO_FILTER, cuisines: [cuisineKey(asked)] });
      setQ('');
      setList('catalogue');
    }
  }
  useEffect(() => {
    if (asked) navigation.setParams({ cuisine: undefined } as never);
  }, [asked, navigation]);

  function showAll(): void {
    setQ('');
    setChosen(NO_FILTER);
  }

  const count = countFilters(search);
  const [onlyCuisine] = count === 1 ? search.cuisines : [];
  const filtersLabel = onlyCuisine ? cuisineName(onlyCuisine) : t('filtersOn', { count });
  return (
    <TabFrame
      title={t('title')}
      action={
        <Button
          compact
          variant="light"
          icon={Plus}
          label={t('writeShort')}
          spokenLabel={t('editor.newTitle')}
          onPress={() => navigation.navigate('RecipeEditor')}
        />
      }
      header={<RecipeSearchField value={q} onChange={setQ} />}
      scroll={false}>
      {/* One row at any text size, since it stays above the list. */}
      <ScrollView
        horizontal
        keyboardShouldPersistTaps="handled"
        className="shrink-0 grow-0"
        contentContainerClassName="gap-2 px-4 pt-2">
        {(['catalogue', 'book'] as const).map((name) => (
          <Chip key={name} label={t(name)} selected={list === name} onPress={() => setList(name)} />
        ))}
        <Chip
          icon={SlidersHorizontal}
          label={count ? filtersLabel : t('filters')}
          accent={count > 0}
          onPress={() => setFiltering(true)}
        />
      </ScrollView>
      <LeftOutFilters
        names={[
          ...leftOut.diets.map((diet) => t(`kit:diets.${diet}`)),
          ...leftOut.cuisines.map(cuisineName),
          ...(leftOut.maxMinutes ? [describeMinutes(leftOut.maxMinutes)] : []),
        ]}
      />
      {/* A new search starts at the top. */}
      <Fragment key={JSON.stringify(search)}>
        {list === 'book' ? (
          <BookList search={search} onShowAll={showAll} />
        ) : (
          <CatalogueList catalogue={catalogue} onShowAll={showAll} />
        )}
      </Fragment>
      <BannerSlot />
      {isFiltering && (
        <RecipeFilterSheet
          filter={search}
          cuisines={catalogue.cuisines}
          onChange={setChosen}
          onClose={() => setFiltering(false)}
        />
      )}
    </TabFrame>
  );
}
