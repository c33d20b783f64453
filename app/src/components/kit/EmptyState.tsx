import type { Picture } from '@meal-decider/core/food/pictures';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { FoodPicture } from '~/components/food/FoodPicture';
import { scaled } from '~/theme/sizes';

import { Button, type ButtonProps } from './Button';
import { Icon, type LucideIcon } from './Icon';
import { Text } from './Text';

interface EmptyStateProps {
  title: string;
  message?: string;
  picture?: Picture;
  /** Shown in place of a picture. */
  icon?: LucideIcon;
  action?: ButtonProps;
  children?: ReactNode;
}

export function EmptyState({
  title,
  message,
  picture,
  icon,
  action,
  children,
}: EmptyStateProps): ReactElement {
  const size = scaled(104);
  return (
    <View className="items-center gap-2 px-4 py-8">
      <View
        className="mb-2 items-center justify-center rounded-full bg-primaryTint"
        style={{ width: size, height: size }}>
        {icon ? (
          <Icon icon={icon} size={size * 0.42} tone="primary" />
        ) : (
          <FoodPicture picture={picture} size={size * 0.62} />
        )}
      </View>
      <Text variant="heading" role="heading" aria-level={2} className="text-center">
        {title}
      </Text>
      {message ? (
        <Text tone="muted" className="text-center">
          {message}
        </Text>
      ) : null}
      {action && <Button className="mt-3 min-w-44 max-w-full" {...action} />}
      {children}
    </View>
  );
}
