import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { cardShadow } from '~/theme/tokens';

import { Text } from './Text';

export function SectionTitle({
  title,
  action,
}: {
  title: string;
  action?: ReactNode;
}): ReactElement {
  return (
    <View className="flex-row flex-wrap items-center justify-between gap-x-2">
      <Text variant="section" role="heading" aria-level={2} className="shrink">
        {title}
      </Text>
      {action}
    </View>
  );
}

interface CardProps {
  title?: string;
  children: ReactNode;
  className?: string;
}

export function Card({ title, children, className = '' }: CardProps): ReactElement {
  return (
    <View
      className={`rounded-card bg-surface px-4 py-3 ${className}`}
      style={{ boxShadow: cardShadow }}>
      {title ? <SectionTitle title={title} /> : null}
      {children}
    </View>
  );
}
