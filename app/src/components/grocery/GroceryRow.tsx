import { stillToBuy, type GroceryLine } from '@meal-decider/core/grocery/list';
import { formatAmount } from '@meal-decider/core/recipes/amounts';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconButton } from '~/components/kit/IconButton';
import { Text } from '~/components/kit/Text';
import { Tick } from '~/components/kit/Tick';
import { unbroken } from '~/utils/unbroken';

interface GroceryRowProps {
  line: GroceryLine;
  onTick: (line: GroceryLine, checked: boolean) => void;
  onRemove: (line: GroceryLine) => void;
}

export function GroceryRow({ line, onTick, onRemove }: GroceryRowProps): ReactElement {
  const { t } = useTranslation('planner');
  const { name, unit, checked, alreadyBought } = line;
  const amount = formatAmount(stillToBuy(line), unit);
  const tone = checked ? 'muted' : 'ink';
  return (
    <View className="flex-row items-center">
      <Tick
        className="flex-1"
        label={`${name} ${amount}`.trim()}
        detail={
          alreadyBought
            ? t('grocery.alreadyBought', { amount: formatAmount(alreadyBought, unit) })
            : undefined
        }
        checked={checked}
        onChange={(isChecked) => onTick(line, isChecked)}>
        <Text tone={tone} className={checked ? 'line-through' : ''}>
          {name}{' '}
          <Text variant="strong" tone={tone}>
            {unbroken(amount)}
          </Text>
        </Text>
      </Tick>
      <IconButton
        icon={X}
        className="-me-2"
        label={t('grocery.remove', { name })}
        onPress={() => onRemove(line)}
      />
    </View>
  );
}
