import type { ReactElement, ReactNode } from 'react';
import { Platform, View } from 'react-native';

import { Icon, type LucideIcon } from './Icon';
import { Tappable } from './Tappable';
import { Text } from './Text';

interface ChipProps {
  label: string;
  onPress: () => unknown;
  icon?: LucideIcon;
  /** Given only to a chip that is a switch. */
  selected?: boolean;
  /** Highlights a chip that is an action. */
  accent?: boolean;
  disabled?: boolean;
}

// The web calls a button's on state "pressed"; the phones call it "selected".
const ON_STATE = Platform.OS === 'web' ? 'aria-pressed' : 'aria-selected';

export function Chip({
  label,
  onPress,
  icon,
  selected,
  accent,
  disabled,
}: ChipProps): ReactElement {
  const isLit = selected || accent;
  const tone = isLit ? 'onPrimaryTint' : 'ink';
  const edge = selected ? 'border-onPrimaryTint' : accent ? 'border-primaryTint' : 'border-line';
  return (
    <Tappable
      {...{ [ON_STATE]: selected }}
      disabled={disabled}
      onPress={onPress}
      className={`max-w-full justify-center rounded-full ${disabled ? 'opacity-50' : ''}`}>
      <View
        className={`min-h-9 flex-row items-center justify-center gap-1.5 rounded-full border px-3 py-1 ${edge} ${isLit ? 'bg-primaryTint' : 'bg-surface'}`}>
        {icon && <Icon icon={icon} size={16} tone={tone} />}
        <Text variant="smallLabel" tone={tone} className="shrink">
          {label}
        </Text>
      </View>
    </Tappable>
  );
}

export function ChipRow({
  children,
  className = '',
}: {
  children: ReactNode;
  className?: string;
}): ReactElement {
  return <View className={`flex-row flex-wrap gap-x-2 ${className}`}>{children}</View>;
}
