import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import ChefHat from 'lucide-react-native/icons/chef-hat';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import FerrisWheel from 'lucide-react-native/icons/ferris-wheel';
import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon, type LucideIcon } from '~/components/kit/Icon';
import { Tappable } from '~/components/kit/Tappable';
import { Text } from '~/components/kit/Text';
import type { TabParams } from '~/navigation/params';

const ICONS: Record<keyof TabParams, LucideIcon> = {
  Wheel: FerrisWheel,
  Nearby: MapPin,
  Planner: CalendarDays,
  Recipes: ChefHat,
  More: Ellipsis,
};

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const { t } = useTranslation('shell');
  return (
    <View
      role="tablist"
      className="flex-row rounded-t-sheet bg-ink px-1 pt-2.5"
      style={{ paddingBottom: Math.max(insets.bottom, 10) }}>
      {state.routes.map((route, index) => {
        const name = route.name as keyof TabParams;
        const isActive = index === state.index;
        return (
          <Tappable
            key={route.key}
            role="tab"
            aria-selected={isActive}
            onPress={() => navigation.navigate(name, route.params)}
            className="flex-1 items-center gap-1">
            <View
              className={`h-8 w-14 items-center justify-center rounded-full ${isActive ? 'bg-primary' : 'bg-transparent'}`}>
              <Icon icon={ICONS[name]} tone={isActive ? 'onDark' : 'line'} />
            </View>
            {/* Five labels share one row, so they grow less than other text. */}
            <Text
              variant="captionLabel"
              tone={isActive ? 'onDark' : 'line'}
              numberOfLines={1}
              maxFontSizeMultiplier={1.3}
              className="web:text-[min(0.75rem,15px)] web:leading-[1.35]">
              {t(`tabs.${name}`)}
            </Text>
          </Tappable>
        );
      })}
    </View>
  );
}
