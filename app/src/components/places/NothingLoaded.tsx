import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '~/components/kit/EmptyState';
import { useSampleArea } from '~/hooks/places/useAreas';
import { chooseArea } from '~/hooks/places/useOrigin';

/** Says that no places are loaded around the point, and offers the sample district while it lasts. */
export function NothingLoaded({ onSearchArea }: { onSearchArea: () => void }): ReactElement {
  const { t } = useTranslation('places');
  const sampleArea = useSampleArea();
  return (
    <EmptyState
      icon={MapPinOff}
      title={t('uncovered.title')}
      message={t(sampleArea ? 'uncovered.withSample' : 'uncovered.message')}
      action={
        sampleArea
          ? { label: t('trySample'), onPress: () => chooseArea(sampleArea) }
          : { label: t('area.title'), onPress: onSearchArea }
      }
    />
  );
}
