import type { ReactElement } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import { colors, type Tone } from '~/theme/tokens';

const VARIANTS = {
  display: 'font-bold text-display',
  title: 'font-bold text-title',
  heading: 'font-bold text-heading',
  strong: 'font-bold text-body',
  label: 'font-medium text-body',
  body: 'font-regular text-body',
  smallStrong: 'font-bold text-small',
  smallLabel: 'font-medium text-small',
  small: 'font-regular text-small',
  section: 'font-bold text-small uppercase',
  captionLabel: 'font-medium text-caption',
  caption: 'font-regular text-caption',
} as const;

export interface TextProps extends NativeTextProps {
  variant?: keyof typeof VARIANTS;
  tone?: Tone;
}

export function Text({
  variant = 'body',
  tone = 'ink',
  className = '',
  style,
  ...rest
}: TextProps): ReactElement {
  return (
    <NativeText
      maxFontSizeMultiplier={2}
      className={`${VARIANTS[variant]} ${className}`}
      style={[{ color: colors[tone] }, style]}
      {...rest}
    />
  );
}
