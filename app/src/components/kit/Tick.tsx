import Check from 'lucide-react-native/icons/check';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { Icon } from './Icon';
import { Tappable } from './Tappable';
import { Text } from './Text';

interface TickProps {
  label: string;
  detail?: string;
  checked: boolean;
  onChange: (checked: boolean) => void;
  disabled?: boolean;
  /** Shown in place of the label, which screen readers still hear. */
  children?: ReactNode;
  className?: string;
}

/** A checkbox with its label. */
export function Tick({
  label,
  detail,
  checked,
  onChange,
  disabled,
  children,
  className = '',
}: TickProps): ReactElement {
  const toggle = (): void => void onChange(!checked);
  // React Native Web lets the space bar press buttons only.
  const onKeyDown = (event: { key: string; preventDefault: () => void }): void => {
    if (event.key !== ' ' || disabled) return;
    event.preventDefault();
    toggle();
  };
  return (
    <Tappable
      role="checkbox"
      aria-checked={checked}
      aria-label={detail ? `${label}. ${detail}` : label}
      disabled={disabled}
      onPress={toggle}
      {...{ onKeyDown }}
      className={`flex-row items-center gap-3 py-1.5 ${disabled ? 'opacity-50' : ''} ${className}`}>
      <View
        className={`h-6 w-6 items-center justify-center rounded-[6px] border-2 ${checked ? 'border-primary bg-primary' : 'border-muted bg-surface'}`}>
        {checked && <Icon icon={Check} size={16} tone="onDark" />}
      </View>
      <View className="flex-1">
        {children ?? <Text>{label}</Text>}
        {detail ? (
          <Text variant="small" tone="muted">
            {detail}
          </Text>
        ) : null}
      </View>
    </Tappable>
  );
}
