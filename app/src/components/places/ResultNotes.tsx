import { cuisineName } from '@meal-decider/core/food/cuisines';
import type { PlaceFilters } from '@meal-decider/core/places/search';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Text } from '~/components/kit/Text';
import { useDistanceWords } from '~/hooks/places/useDistanceWords';
import { dotted } from '~/utils/dotted';

/** Says which places a filter leaves out for want of knowing. */
export function LeftOutNote({
  filters: { price, minRating, openNow },
  isStale,
}: {
  filters: PlaceFilters;
  /** Only the server reads opening hours. */
  isStale: boolean;
}): ReactElement | null {
  const { t } = useTranslation('places');
  const unknown = [
    price?.length && t('unknown.price'),
    minRating && t('unknown.rating'),
    openNow && !isStale && t('unknown.hours'),
  ].filter(Boolean);
  const notes = [
    unknown.length > 0 && t('leftOut', { unknown: unknown.join(t('unknown.or')) }),
    openNow && isStale && t('openNowOffline'),
  ].filter(Boolean);
  if (notes.length === 0) return null;
  return (
    <Text variant="small" tone="muted">
      {notes.join(' ')}
    </Text>
  );
}

export function FoundNote({
  count,
  more,
  filters,
}: {
  count: number;
  more: boolean;
  filters: PlaceFilters;
}): ReactElement {
  const { t } = useTranslation('places');
  const distance = useDistanceWords()(filters.radius);
  const cuisines = filters.cuisine?.map(cuisineName).join(', ');
  const found = t(more ? 'foundNearest' : 'found', { count, distance });
  return (
    <Text variant="smallLabel" aria-live="polite">
      {dotted(cuisines, found)}
    </Text>
  );
}
