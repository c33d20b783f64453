import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '~/components/kit/Button';
import { EmptyState } from '~/components/kit/EmptyState';
import { Sheet } from '~/components/kit/Sheet';
import { searchMaps } from '~/hooks/places/mapsApp';
import { useSampleArea } from '~/hooks/places/useAreas';

interface NoPlacesSheetProps {
  onSample: () => void;
  onClose: () => void;
}

/** Near me found nothing, but the device's maps app still can. */
export function NoPlacesSheet({ onSample, onClose }: NoPlacesSheetProps): ReactElement {
  const { t } = useTranslation('places');
  const sampleArea = useSampleArea();
  function search(): void {
    searchMaps(t('uncovered.anything'));
    onClose();
  }
  return (
    <Sheet bare title={t('uncovered.title')} onClose={onClose}>
      <EmptyState
        icon={MapPinOff}
        title={t('uncovered.title')}
        message={t('uncovered.message')}
        action={{ label: t('uncovered.searchMaps'), onPress: search }}>
        {sampleArea && <Button variant="text" label={t('trySample')} onPress={onSample} />}
      </EmptyState>
    </Sheet>
  );
}
