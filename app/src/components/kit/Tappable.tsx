import type { ReactElement } from 'react';
import { Pressable, type PressableProps } from 'react-native';

import { usePress } from '~/hooks/kit/usePress';

interface TappableProps extends Omit<PressableProps, 'onPress'> {
  /** If it gives a promise, taps are ignored until that settles, and a failure is shown. */
  onPress?: () => unknown;
}

/** Anything that can be tapped: it has a role, a thumb-sized target, and shows the press. */
export function Tappable({
  className = '',
  role = 'button',
  onPress,
  ...rest
}: TappableProps): ReactElement {
  return (
    <Pressable
      role={role}
      className={`min-h-11 min-w-11 active:opacity-60 ${className}`}
      onPress={usePress(onPress, rest['aria-label'])}
      {...rest}
    />
  );
}
