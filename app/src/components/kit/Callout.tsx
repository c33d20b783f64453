import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { Icon, type LucideIcon } from './Icon';
import { Text } from './Text';

const GROUNDS = {
  warning: 'bg-primaryTint',
  note: 'bg-accentTint',
  quiet: 'bg-surfaceDim',
} as const;

interface CalloutProps {
  message: string;
  title?: string;
  kind?: keyof typeof GROUNDS;
  icon?: LucideIcon;
  /** Actions, shown under the message. */
  children?: ReactNode;
}

/** A tinted box for something that the person should know. A warning is announced. */
export function Callout({
  message,
  title,
  kind = 'note',
  icon,
  children,
}: CalloutProps): ReactElement {
  const tone = kind === 'warning' ? 'onPrimaryTint' : 'ink';
  return (
    <View
      role={kind === 'warning' ? 'alert' : undefined}
      className={`flex-row items-center gap-3 rounded-2xl px-4 py-3 ${GROUNDS[kind]}`}>
      {icon && <Icon icon={icon} size={title ? 32 : 20} tone={tone} />}
      <View className="flex-1">
        {title ? (
          <Text variant="strong" tone={tone}>
            {title}
          </Text>
        ) : null}
        <Text variant="small">{message}</Text>
        {children ? <View className="flex-row flex-wrap gap-2 pt-2">{children}</View> : null}
      </View>
    </View>
  );
}
