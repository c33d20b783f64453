import List from 'lucide-react-native/icons/list';
import ListChecks from 'lucide-react-native/icons/list-checks';
import MapIcon from 'lucide-react-native/icons/map';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';

import { Chip } from '~/components/kit/Chip';
import type { Selection } from '~/hooks/places/useSelection';

interface NearbyToolsProps {
  asMap: boolean;
  filterCount: number;
  selection: Selection;
  onSwitchView: () => void;
  onFilter: () => void;
}

/** One line of chips above the results. It scrolls, so that large text leaves room for them. */
export function NearbyTools(props: NearbyToolsProps): ReactElement {
  const { asMap, filterCount, selection, onSwitchView, onFilter } = props;
  const { t } = useTranslation('places');
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      className="shrink-0 grow-0"
      contentContainerClassName="gap-2 px-4 pt-2">
      <Chip
        icon={asMap ? List : MapIcon}
        label={t(asMap ? 'showList' : 'showMap')}
        onPress={onSwitchView}
      />
      <Chip
        icon={SlidersHorizontal}
        accent={filterCount > 0}
        label={filterCount > 0 ? t('filters.counted', { count: filterCount }) : t('filters.title')}
        onPress={onFilter}
      />
      <Chip
        icon={ListChecks}
        label={t('select')}
        selected={Boolean(selection.ids)}
        onPress={selection.toggleMode}
      />
    </ScrollView>
  );
}
