import MapPin from 'lucide-react-native/icons/map-pin';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import Search from 'lucide-react-native/icons/search';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '~/components/kit/Button';
import { Callout } from '~/components/kit/Callout';
import { EmptyState } from '~/components/kit/EmptyState';
import { Skeleton } from '~/components/kit/Skeleton';
import { useSampleArea } from '~/hooks/places/useAreas';
import { chooseArea, searchFromDevice, useIsLocating, type Origin } from '~/hooks/places/useOrigin';

interface NoOriginProps {
  origin: Origin;
  onSearchArea: () => void;
}

export function SampleButton(): ReactElement | null {
  const { t } = useTranslation('places');
  const sampleArea = useSampleArea();
  return (
    sampleArea && (
      <Button variant="text" label={t('trySample')} onPress={() => chooseArea(sampleArea)} />
    )
  );
}

/** Stands in for results until there is somewhere to search from. It explains before the system asks. */
export function NoOrigin({ origin, onSearchArea }: NoOriginProps): ReactElement {
  const { t } = useTranslation('places');
  const { whyNoDevice } = origin;
  const isLocating = useIsLocating();
  const searchArea = { label: t('area.title'), icon: Search, onPress: onSearchArea };
  const useLocation = {
    label: t('useLocation'),
    busy: isLocating,
    onPress: () => void searchFromDevice(),
  };

  if (!whyNoDevice) return <Skeleton />;
  if (whyNoDevice === 'unasked') {
    return (
      <EmptyState
        icon={MapPin}
        title={t('permission.title')}
        message={t('permission.message')}
        action={useLocation}>
        <Button variant="outline" className="min-w-44" {...searchArea} />
        <SampleButton />
      </EmptyState>
    );
  }
  return (
    <>
      <Callout
        icon={MapPinOff}
        title={t(`${whyNoDevice}.title`)}
        message={t(`${whyNoDevice}.message`)}
      />
      <Button {...searchArea} />
      <Button variant="outline" {...useLocation} />
      <SampleButton />
    </>
  );
}
