import { mondayOf, shiftDay, type Day } from '@meal-decider/core/common/calendar';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconButton } from '~/components/kit/IconButton';
import { Tappable } from '~/components/kit/Tappable';
import { Text } from '~/components/kit/Text';
import { useToday } from '~/hooks/wheel/useToday';
import { describeWeek } from '~/utils/plannerWords';

interface WeekSwitcherProps {
  monday: Day;
  onChange: (monday: Day) => void;
}

export function WeekSwitcher({ monday, onChange }: WeekSwitcherProps): ReactElement {
  const { t } = useTranslation('planner');
  const thisWeek = mondayOf(useToday());
  const isThisWeek = monday === thisWeek;
  const step = (days: number) => () => onChange(shiftDay(monday, days));
  return (
    <View className="flex-row items-center">
      <IconButton icon={ChevronLeft} tone="primary" label={t('previousWeek')} onPress={step(-7)} />
      <Tappable
        disabled={isThisWeek}
        onPress={() => onChange(thisWeek)}
        className="flex-1 justify-center">
        <Text variant="strong" aria-live="polite" className="text-center">
          {describeWeek(monday)}
        </Text>
        <Text
          variant="captionLabel"
          tone={isThisWeek ? 'muted' : 'primary'}
          className="text-center">
          {t(isThisWeek ? 'thisWeek' : 'backToThisWeek')}
        </Text>
      </Tappable>
      <IconButton icon={ChevronRight} tone="primary" label={t('nextWeek')} onPress={step(7)} />
    </View>
  );
}
