import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Avatar } from '~/components/kit/Avatar';
import { Icon } from '~/components/kit/Icon';
import type { Picker } from '~/hooks/wheel/usePassThePhone';
import { colors } from '~/theme/tokens';

/** Everyone in order: ticked once they have picked, ringed on their turn, and grey until then. */
export function TurnOrder({
  pickers,
  turn,
}: {
  pickers: readonly Picker[];
  turn: number;
}): ReactElement {
  const { t } = useTranslation('wheel');
  return (
    <View
      accessible
      role="img"
      aria-label={t('passThePhone.progress', { done: turn, count: pickers.length })}
      className="flex-row flex-wrap items-center justify-center gap-2.5">
      {pickers.map(({ name, color }, index) => (
        <View
          key={name}
          className={index === turn ? 'rounded-full border-[3px] border-accent p-0.5' : ''}>
          <Avatar
            name={name}
            size={index === turn ? 52 : 40}
            color={index > turn ? colors.muted : color}
          />
          {index < turn && (
            <View className="absolute -bottom-1 -end-1 rounded-full border-2 border-surface bg-ink p-0.5">
              <Icon icon={Check} size={12} tone="onDark" />
            </View>
          )}
        </View>
      ))}
    </View>
  );
}
