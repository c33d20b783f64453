import type { ReactElement } from 'react';
import { ActivityIndicator, Platform, View } from 'react-native';
import { TouchableRipple } from 'react-native-paper';

import { usePress } from '~/hooks/kit/usePress';
import { colors, MIN_TARGET, type Tone } from '~/theme/tokens';

import { Icon, type LucideIcon } from './Icon';
import { Text } from './Text';

interface Look {
  ground?: Tone;
  ink: Tone;
  edge?: Tone;
}

const LOOKS = {
  primary: { ground: 'primary', ink: 'onDark' },
  secondary: { ground: 'ink', ink: 'onDark' },
  outline: { ground: 'surface', ink: 'primary', edge: 'primary' },
  /** For a red or navy ground. */
  light: { ground: 'surface', ink: 'ink' },
  text: { ink: 'primary' },
} satisfies Record<string, Look>;

// On a phone, a growing child makes a parent of no fixed height take all the room there is.
const AS_TALL_AS_ITS_ROW = Platform.select({ web: { flexGrow: 1 } });

export interface ButtonProps {
  label: string;
  /** If it gives a promise, taps are ignored until that settles, and a failure is shown. */
  onPress: () => unknown;
  variant?: keyof typeof LOOKS;
  icon?: LucideIcon;
  compact?: boolean;
  disabled?: boolean;
  /** Shows progress and ignores further taps. */
  busy?: boolean;
  /** What a screen reader says, where the label alone is not enough. */
  spokenLabel?: string;
  /** Places the button: margins, flex and alignment. */
  className?: string;
  testID?: string;
}

// Paper's own Button cuts its label to one line, which large text cannot afford.
export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  compact,
  disabled,
  busy,
  spokenLabel,
  className,
  testID,
}: ButtonProps): ReactElement {
  const press = usePress(onPress, spokenLabel ?? label);
  const isText = variant === 'text';
  const look: Look = disabled
    ? { ground: isText ? undefined : 'line', ink: 'mutedOnTint' }
    : LOOKS[variant];
  const isSmall = compact || isText;
  return (
    <View className={className}>
      <TouchableRipple
        role="button"
        aria-label={spokenLabel ?? label}
        aria-busy={busy}
        testID={testID}
        borderless
        disabled={disabled || busy}
        onPress={press}
        rippleColor={`${colors[look.ink]}29`}
        style={{
          ...AS_TALL_AS_ITS_ROW,
          minHeight: isSmall ? MIN_TARGET : 50,
          justifyContent: 'center',
          borderRadius: 25,
          backgroundColor: look.ground && colors[look.ground],
          borderColor: look.edge && colors[look.edge],
          borderWidth: look.edge ? 1 : 0,
        }}>
        <View
          className={`flex-row items-center justify-center gap-2 py-2 ${isText ? 'px-2' : 'px-4'}`}>
          {busy ? (
            <ActivityIndicator aria-hidden color={colors[look.ink]} />
          ) : (
            icon && <Icon icon={icon} size={18} tone={look.ink} />
          )}
          <Text
            variant={isSmall ? 'smallStrong' : 'strong'}
            tone={look.ink}
            className="shrink text-center">
            {label}
          </Text>
        </View>
      </TouchableRipple>
    </View>
  );
}
