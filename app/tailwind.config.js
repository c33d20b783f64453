const { spacing } = require('tailwindcss/defaultTheme');

const tokens = require('./src/theme/tokens');

const mapValues = (object, change) =>
  Object.fromEntries(Object.entries(object).map(([key, value]) => [key, change(value)]));
const px = (points) => `${points}px`;
const rem = (points) => `${points / 16}rem`;

module.exports = {
  content: ['./App.tsx', './src/**/*.{ts,tsx}'],
  presets: [require('nativewind/preset')],
  // Otherwise every element carries fifty unused variables, which slows each restyle.
  experimental: { optimizeUniversalDefaults: true },
  darkMode: 'class',
  theme: {
    // Tailwind's base styles take the colour of placeholders from gray-400.
    colors: { ...tokens.colors, transparent: 'transparent', gray: { 400: tokens.colors.muted } },
    // Text is in rem and space in px, so a browser's text size acts as a phone's does.
    spacing: mapValues(spacing, (size) =>
      size.endsWith('rem') ? px(parseFloat(size) * 16) : size
    ),
    fontSize: mapValues(tokens.typeScale, ([size, leading]) => [rem(size), rem(leading)]),
    // Each weight is a family of its own, as Android requires of loaded fonts.
    fontFamily: mapValues(tokens.fonts, (family) => [family, 'system-ui', 'sans-serif']),
    fontWeight: {},
    extend: {
      borderRadius: mapValues(tokens.radii, px),
      maxWidth: { column: px(tokens.COLUMN_WIDTH) },
    },
  },
};
