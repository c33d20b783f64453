import type { Area } from '@meal-decider/core/places/search';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '~/components/kit/Button';
import { EmptyState } from '~/components/kit/EmptyState';
import { searchMaps } from '~/hooks/places/mapsApp';

import { SampleButton } from './NoOrigin';

interface NothingLoadedProps {
  /** The name or cuisine that was searched for, if any. */
  wanted: string;
  area: Area | null;
  onSearchArea: () => void;
}

/** Where no places are loaded, the device's maps app still knows some. */
export function NothingLoaded({ wanted, area, onSearchArea }: NothingLoadedProps): ReactElement {
  const { t } = useTranslation('places');
  const text = [wanted || t('uncovered.anything'), area?.name].filter(Boolean).join(' ');
  return (
    <EmptyState
      icon={MapPinOff}
      title={t('uncovered.title')}
      message={t('uncovered.message')}
      action={{ label: t('uncovered.searchMaps'), onPress: () => searchMaps(text) }}>
      <Button
        variant="outline"
        className="min-w-44"
        label={t('area.title')}
        onPress={onSearchArea}
      />
      <SampleButton />
    </EmptyState>
  );
}
