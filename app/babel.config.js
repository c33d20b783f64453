const path = require('node:path');

const SOURCE = path.join(__dirname, 'src');

module.exports = (api) => {
  api.cache.using(() => process.env.NODE_ENV);
  return {
    presets: [
      [
        'babel-preset-expo',
        {
          jsxImportSource: 'nativewind',
          'react-compiler': { sources: [SOURCE] },
          // Expo's own transform makes a getter of every export, and Hermes stores each as a
          // function. Phones get Babel's CommonJS instead, as they do in bare React Native.
          native: { disableImportExportTransform: false },
        },
      ],
      'nativewind/babel',
    ],
    env: {
      // Without this plugin, one import from Paper bundles all of it.
      production: { plugins: ['react-native-paper/babel'] },
      // Jest has no `import()` of its own.
      test: { plugins: ['@babel/plugin-transform-dynamic-import'] },
    },
  };
};
