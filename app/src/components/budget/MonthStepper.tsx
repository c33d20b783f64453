import { shiftMonth, type Month } from '@meal-decider/core/budget/month';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconButton } from '~/components/kit/IconButton';
import { Text } from '~/components/kit/Text';
import { monthName } from '~/utils/budgetDates';

interface MonthStepperProps {
  month: Month;
  onChange: (month: Month) => void;
}

export function MonthStepper({ month, onChange }: MonthStepperProps): ReactElement {
  const { t } = useTranslation('budget');
  const step = (months: number) => (): void => onChange(shiftMonth(month, months));
  return (
    <View className="flex-row items-center">
      <IconButton icon={ChevronLeft} tone="primary" label={t('previousMonth')} onPress={step(-1)} />
      <Text variant="strong" aria-live="polite" className="flex-1 text-center">
        {monthName(month)}
      </Text>
      <IconButton icon={ChevronRight} tone="primary" label={t('nextMonth')} onPress={step(1)} />
    </View>
  );
}
