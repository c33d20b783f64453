// Paper's Babel plugin does not know `MD3LightTheme`, so that name would bundle the whole library.
import { configureFonts, DefaultTheme, type MD3Theme } from 'react-native-paper';

import { colors, fonts } from './tokens';

export const paperTheme: MD3Theme = {
  ...DefaultTheme,
  fonts: configureFonts({
    config: { fontFamily: fonts.regular, fontWeight: '400', letterSpacing: 0 },
  }),
  colors: {
    ...DefaultTheme.colors,
    primary: colors.primary,
    onPrimary: colors.onDark,
    primaryContainer: colors.primaryTint,
    secondary: colors.ink,
    background: colors.surface,
    surface: colors.surface,
    surfaceVariant: colors.surfaceDim,
    onSurface: colors.ink,
    onSurfaceVariant: colors.muted,
    inverseSurface: colors.ink,
    inverseOnSurface: colors.onDark,
    inversePrimary: colors.accent,
    outline: colors.muted,
    outlineVariant: colors.line,
    error: colors.primary,
    backdrop: colors.scrim,
    elevation: { ...DefaultTheme.colors.elevation, level3: colors.surface },
  },
};
