import { configureFonts, MD3LightTheme, type MD3Theme } from 'react-native-paper';

import { colors, fonts } from './tokens';

export const paperTheme: MD3Theme = {
  ...MD3LightTheme,
  fonts: configureFonts({
    config: { fontFamily: fonts.regular, fontWeight: '400', letterSpacing: 0 },
  }),
  colors: {
    ...MD3LightTheme.colors,
    primary: colors.red,
    onPrimary: colors.white,
    primaryContainer: colors.blush,
    secondary: colors.navy,
    background: colors.white,
    surface: colors.white,
    surfaceVariant: colors.mist,
    onSurface: colors.navy,
    onSurfaceVariant: colors.grey,
    inverseSurface: colors.navy,
    inverseOnSurface: colors.white,
    inversePrimary: colors.yellow,
    outline: colors.grey,
    outlineVariant: colors.line,
    error: colors.red,
    backdrop: colors.scrim,
    elevation: { ...MD3LightTheme.colors.elevation, level3: colors.white },
  },
};
