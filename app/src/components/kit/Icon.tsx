import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { colors, type Tone } from '~/theme/tokens';

export type { LucideIcon };

interface IconProps {
  icon: LucideIcon;
  size?: number;
  tone?: Tone;
  filled?: boolean;
}

/** Decoration only: the control around it carries the name. */
export function Icon({ icon: Glyph, size = 20, tone = 'ink', filled }: IconProps): ReactElement {
  return (
    <View aria-hidden>
      <Glyph size={size} color={colors[tone]} fill={filled ? colors[tone] : 'none'} />
    </View>
  );
}

export function IconCircle({ icon, muted }: { icon: LucideIcon; muted?: boolean }): ReactElement {
  return (
    <View
      className={`h-9 w-9 items-center justify-center rounded-full ${muted ? 'bg-surfaceDim' : 'bg-primaryTint'}`}>
      <Icon icon={icon} size={18} tone={muted ? 'muted' : 'primary'} />
    </View>
  );
}
