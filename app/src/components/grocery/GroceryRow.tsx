import { isChecked, marked, shownAmount, type GroceryLine } from '@meal-decider/core/grocery/list';
import { formatAmount } from '@meal-decider/core/recipes/amounts';
import { nameFor } from '@meal-decider/core/recipes/ingredient-name';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconButton } from '~/components/kit/IconButton';
import { Text } from '~/components/kit/Text';
import { Tick } from '~/components/kit/Tick';
import { dotted } from '~/utils/dotted';
import { unbroken } from '~/utils/unbroken';

interface GroceryRowProps {
  line: GroceryLine;
  onTick: (line: GroceryLine, checked: boolean) => void;
  onRemove: (line: GroceryLine) => void;
}

export function GroceryRow({ line, onTick, onRemove }: GroceryRowProps): ReactElement {
  const { t } = useTranslation('planner');
  const { unit, packSizes } = line;
  const checked = isChecked(line);
  const quantity = shownAmount(line);
  const name = nameFor({ ...line, quantity });
  const amount = formatAmount(quantity, unit);
  const [bought, removed] = [marked(line, 'checked'), marked(line, 'removed')];
  const detail = dotted(
    packSizes.join(', '),
    !checked && bought && t('grocery.alreadyBought', { amount: formatAmount(bought, unit) }),
    removed && t('grocery.besidesRemoved', { amount: formatAmount(removed, unit) })
  );
  const tone = checked ? 'muted' : 'ink';
  return (
    <View className="flex-row items-center">
      <Tick
        className="flex-1"
        label={`${name} ${amount}`.trim()}
        detail={detail || undefined}
        checked={checked}
        onChange={(wanted) => onTick(line, wanted)}>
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
