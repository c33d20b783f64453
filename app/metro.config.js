const { getDefaultConfig } = require('expo/metro-config');
const { withNativeWind } = require('nativewind/metro');
const path = require('node:path');

const config = getDefaultConfig(__dirname);

// Metro cannot shake zod, so the app gets the small copy that `npm run assets` bundles.
config.resolver.resolveRequest = (context, name, platform) =>
  name === 'zod/mini'
    ? { type: 'sourceFile', filePath: path.join(__dirname, 'generated/zod-mini.js') }
    : context.resolveRequest(context, name, platform);

module.exports = withNativeWind(config, {
  input: './global.css',
  inlineRem: 16,
  disableTypeScriptGeneration: true,
});
