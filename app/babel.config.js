const { readFileSync } = require('node:fs');
const path = require('node:path');

// react-hook-form changes its objects in place, which memoized code would not notice.
const isMemoized = (file) =>
  file.startsWith(path.join(__dirname, 'src')) &&
  !/react-hook-form|useAccountForm/.test(readFileSync(file, 'utf8'));

module.exports = (api) => {
  api.cache.using(() => process.env.NODE_ENV);
  return {
    presets: [
      [
        'babel-preset-expo',
        { jsxImportSource: 'nativewind', 'react-compiler': { sources: isMemoized } },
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
