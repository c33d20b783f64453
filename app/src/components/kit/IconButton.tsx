import type { ReactElement } from 'react';

import type { Tone } from '~/theme/tokens';

import { Icon, type LucideIcon } from './Icon';
import { Tappable } from './Tappable';

interface IconButtonProps {
  icon: LucideIcon;
  /** What a screen reader says. */
  label: string;
  onPress: () => unknown;
  tone?: Tone;
  filled?: boolean;
  disabled?: boolean;
  className?: string;
}

export function IconButton({
  icon,
  label,
  onPress,
  tone = 'muted',
  filled,
  disabled,
  className = '',
}: IconButtonProps): ReactElement {
  return (
    <Tappable
      aria-label={label}
      disabled={disabled}
      onPress={onPress}
      className={`items-center justify-center rounded-full ${disabled ? 'opacity-30' : ''} ${className}`}>
      <Icon icon={icon} tone={tone} filled={filled} />
    </Tappable>
  );
}
