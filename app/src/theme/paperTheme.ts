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
    elevation: { ...DefaultTheme.colors.elevation, level3: colors.white },
  },
};
