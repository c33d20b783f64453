import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { MotionView, useReducedMotion } from '~/theme/motion';

const PULSE = {
  animationName: { to: { opacity: 0.45 } },
  animationDuration: 700,
  animationDirection: 'alternate',
  animationIterationCount: 'infinite',
} as const;

/** Pulsing bars that stand where content is loading. */
export function Skeleton({
  rows = 4,
  height = 56,
}: {
  rows?: number;
  height?: number;
}): ReactElement {
  const { t } = useTranslation('kit');
  const isCalm = useReducedMotion();
  return (
    <MotionView
      role="progressbar"
      aria-label={t('loading')}
      style={[{ gap: 12 }, !isCalm && PULSE]}>
      {Array.from({ length: rows }, (_, row) => (
        <View key={row} className="rounded-field bg-line" style={{ height }} />
      ))}
    </MotionView>
  );
}
