import type { ReactElement } from 'react';
import { Pressable, type PressableProps } from 'react-native';

/** Anything that can be tapped: it has a role, a thumb-sized target, and shows the press. */
export function Tappable({
  className = '',
  role = 'button',
  ...rest
}: PressableProps): ReactElement {
  return (
    <Pressable
      role={role}
      className={`min-h-11 min-w-11 active:opacity-60 ${className}`}
      {...rest}
    />
  );
}
