import type { Area } from '@meal-decider/core/places/search';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import MapIcon from 'lucide-react-native/icons/map';
import MapPin from 'lucide-react-native/icons/map-pin';
import Search from 'lucide-react-native/icons/search';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Field } from '~/components/kit/Field';
import { ListRow } from '~/components/kit/ListRow';
import { Loaded } from '~/components/kit/Loaded';
import { Sheet } from '~/components/kit/Sheet';
import { Text } from '~/components/kit/Text';
import { useAreaSearch, useSampleArea } from '~/hooks/places/useAreas';
import { chooseArea, searchFromDevice } from '~/hooks/places/useOrigin';

import { MapCredit } from './MapCredit';

/** Chooses where to search from: a typed city or street, the device, or the sample district. */
export function AreaSheet({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useTranslation('places');
  const [typed, setTyped] = useState('');
  const search = useAreaSearch(typed);
  const sampleArea = useSampleArea();

  function choose(area: Area): void {
    chooseArea(area);
    onClose();
  }

  return (
    <Sheet title={t('area.title')} opensKeyboard onClose={onClose} tall>
      <Field
        label={t('area.field')}
        labelInside
        icon={Search}
        autoFocus
        autoCorrect={false}
        maxLength={120}
        returnKeyType="search"
        value={typed}
        onChangeText={setTyped}
      />
      {search ? (
        <Loaded query={search}>
          {({ results: areas, message = t('area.none') }) => (
            <View>
              {areas.length === 0 && <Text tone="muted">{message}</Text>}
              {areas.map((area) => (
                <ListRow
                  key={area.name}
                  icon={MapPin}
                  title={area.name}
                  onPress={() => choose(area)}
                />
              ))}
            </View>
          )}
        </Loaded>
      ) : (
        <View>
          <ListRow
            icon={LocateFixed}
            title={t('useLocation')}
            detail={t('permission.short')}
            onPress={() => {
              void searchFromDevice();
              onClose();
            }}
          />
          {sampleArea && (
            <ListRow
              icon={MapIcon}
              title={t('trySample')}
              detail={t('sampleExplained')}
              onPress={() => choose(sampleArea)}
            />
          )}
        </View>
      )}
      <MapCredit />
    </Sheet>
  );
}
