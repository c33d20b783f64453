import { cuisineName } from '@meal-decider/core/food/cuisines';
import { nearestFirst, passesFilters } from '@meal-decider/core/places/search';
import MapPin from 'lucide-react-native/icons/map-pin';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { BannerSlot } from '~/components/ads/BannerSlot';
import { LeftOutFilters } from '~/components/filters/LeftOutFilters';
import { SearchField } from '~/components/filters/SearchField';
import { Button } from '~/components/kit/Button';
import { Chip, ChipRow } from '~/components/kit/Chip';
import { EmptyState } from '~/components/kit/EmptyState';
import { NoConnection } from '~/components/kit/Failure';
import { Icon } from '~/components/kit/Icon';
import { Loaded } from '~/components/kit/Loaded';
import { Tappable } from '~/components/kit/Tappable';
import { Text } from '~/components/kit/Text';
import { AreaSheet } from '~/components/places/AreaSheet';
import { FilterSheet } from '~/components/places/FilterSheet';
import { NearbyResults } from '~/components/places/NearbyResults';
import { NearbyTools } from '~/components/places/NearbyTools';
import { NoOrigin, SampleButton } from '~/components/places/NoOrigin';
import { NothingLoaded } from '~/components/places/NothingLoaded';
import { FoundNote, LeftOutNote } from '~/components/places/ResultNotes';
import { useNearby } from '~/hooks/places/useNearby';
import { useNearbyFilters } from '~/hooks/places/useNearbyFilters';
import { useOrigin } from '~/hooks/places/useOrigin';
import { useSelection } from '~/hooks/places/useSelection';
import { FrameBody } from '~/layouts/FrameBody';
import { TabFrame } from '~/layouts/TabFrame';
import type { ScreenProps } from '~/navigation/screenTable';
import { dayAndTimeOf } from '~/utils/moments';

export function NearbyScreen({ route }: ScreenProps<'Nearby'>): ReactElement {
  const { t } = useTranslation('places');
  const origin = useOrigin();
  const { applied: filters, ...form } = useNearbyFilters(route.params);
  const { search, found, stale } = useNearby(origin.point, filters);
  const selection = useSelection();
  const [asMap, setAsMap] = useState(false);
  const [sheet, setSheet] = useState<'area' | 'filters' | null>(null);
  const searchArea = (): void => setSheet('area');

  const fetchMore = (): void => void search.fetchNextPage({ cancelRefetch: false });
  const wanted = filters.name ?? filters.cuisine?.map(cuisineName).join(' ') ?? '';

  const kept = stale?.places.filter((place) => passesFilters(place, filters));
  // Old results may lie anywhere, so only a distance that the person set cuts them.
  const reach = form.isRadiusSet ? filters.radius : Infinity;
  const places = kept && origin.point ? nearestFirst(kept, origin.point, reach) : (kept ?? found);
  const where = origin.area?.name ?? t(origin.device ? 'nearYou' : 'area.field');

  const staleNote = stale && (
    <NoConnection error={stale.error} detail={t('stale', { when: dayAndTimeOf(stale.savedAt) })} />
  );
  const noMatch = (
    <EmptyState
      title={t('noMatch.title')}
      message={t('noMatch.message')}
      action={{ label: t('noMatch.action'), onPress: () => setSheet('filters') }}>
      <LeftOutNote filters={filters} isStale={Boolean(stale)} />
    </EmptyState>
  );

  return (
    <TabFrame
      title={t('title')}
      scroll={false}
      header={
        <Tappable
          aria-label={t('area.changeFrom', { name: where })}
          onPress={searchArea}
          className="flex-row items-center gap-2 rounded-field bg-surface px-3 py-2">
          <Icon icon={MapPin} tone="primary" />
          <Text numberOfLines={1} tone={origin.point ? 'ink' : 'muted'} className="flex-1">
            {where}
          </Text>
        </Tappable>
      }
      footer={
        selection.ids ? (
          <Button
            label={t('addSelected', { count: selection.ids.size })}
            disabled={selection.ids.size === 0}
            onPress={() => void selection.addToWheel()}
          />
        ) : (
          // The banner brings its own margins.
          <View className="-mx-4 -mb-3 -mt-2">
            <BannerSlot />
          </View>
        )
      }>
      {(origin.point ?? stale) && (
        <>
          <View className="px-4 pt-3">
            <SearchField
              label={t('picker.field')}
              maxLength={100}
              value={form.typedName}
              onChange={form.typeName}
            />
          </View>
          <NearbyTools
            asMap={asMap}
            filterCount={form.count}
            selection={selection}
            onSwitchView={() => setAsMap(!asMap)}
            onFilter={() => setSheet('filters')}
          />
        </>
      )}
      <LeftOutFilters names={form.leftOut} />
      {places.length > 0 ? (
        <NearbyResults
          key={JSON.stringify([filters, origin.area])}
          places={places}
          origin={origin}
          asMap={asMap}
          selection={selection}
          onMore={search.hasNextPage && !stale ? fetchMore : undefined}
          notes={
            <View className="gap-1 pb-2 pt-1">
              {staleNote ?? (
                <FoundNote count={places.length} more={search.hasNextPage} filters={filters} />
              )}
              {origin.area && origin.device && (
                <Text variant="small" tone="muted">
                  {t('fromDevice')}
                </Text>
              )}
              <LeftOutNote filters={filters} isStale={Boolean(stale)} />
              {selection.ids && (
                <ChipRow>
                  <Chip accent label={t('selectAll')} onPress={() => selection.selectAll(places)} />
                </ChipRow>
              )}
            </View>
          }
        />
      ) : (
        <FrameBody>
          {staleNote}
          {stale ? (
            noMatch
          ) : origin.point ? (
            <>
              <Loaded query={search}>
                {({ pages }) =>
                  pages[0]?.covered ? (
                    noMatch
                  ) : (
                    <NothingLoaded wanted={wanted} area={origin.area} onSearchArea={searchArea} />
                  )
                }
              </Loaded>
              {search.isError && <SampleButton />}
            </>
          ) : (
            <NoOrigin origin={origin} onSearchArea={searchArea} />
          )}
        </FrameBody>
      )}
      {sheet === 'area' && <AreaSheet onClose={() => setSheet(null)} />}
      {sheet === 'filters' && (
        <FilterSheet filters={form.chosen} onApply={form.choose} onClose={() => setSheet(null)} />
      )}
    </TabFrame>
  );
}
