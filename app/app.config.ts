import type { ExpoConfig } from 'expo/config';

// JSON, since Expo compiles this file alone.
import linkPaths from '../core/src/invitations/app-link-paths.json';

const RED = '#CA251B';
const APP_ID = 'app.mealdecider';
const mapKey = process.env.ANDROID_MAPS_API_KEY;

// The server's links open the app, once the server names it in IOS_APP_ID or ANDROID_APP_FINGERPRINTS.
const server = process.env.EXPO_PUBLIC_API_URL;
const linkHosts = server?.startsWith('https://') ? [new URL(server).hostname] : [];

const config: ExpoConfig = {
  name: 'Meal Decider',
  slug: 'meal-decider',
  scheme: 'mealdecider',
  version: '0.2.0',
  orientation: 'portrait',
  userInterfaceStyle: 'light',
  icon: './generated/icon.png',
  ios: { bundleIdentifier: APP_ID, associatedDomains: linkHosts.map((host) => `applinks:${host}`) },
  android: {
    package: APP_ID,
    // A cloud backup would bring back what a deletion erased.
    allowBackup: false,
    // Only Expo's development menu draws over other apps, and the system's pickers need no storage.
    blockedPermissions: [
      'SYSTEM_ALERT_WINDOW',
      'READ_EXTERNAL_STORAGE',
      'WRITE_EXTERNAL_STORAGE',
    ].map((name) => `android.permission.${name}`),
    intentFilters: linkHosts.map((host) => ({
      action: 'VIEW',
      autoVerify: true,
      category: ['BROWSABLE', 'DEFAULT'],
      data: linkPaths.map((pathPrefix) => ({ scheme: 'https', host, pathPrefix })),
    })),
    adaptiveIcon: { foregroundImage: './generated/mark.png', backgroundColor: RED },
  },
  web: { output: 'single' },
  experiments: { reactCompiler: true },
  extra: { hasMapKey: Boolean(mapKey) },
  plugins: [
    'expo-font',
    // English is the only language, and Android would mirror it on a right-to-left phone.
    ['expo-localization', { supportsRTL: false }],
    ['expo-secure-store', { faceIDPermission: false }],
    // Plugins run last to first, so this one must come before the library's.
    './plugins/withoutRemotePush',
    ['expo-notifications', { color: RED, icon: './generated/notice.png' }],
    [
      'expo-splash-screen',
      { image: './generated/mark.png', imageWidth: 240, backgroundColor: RED },
    ],
    ['react-native-maps', { androidGoogleMapsApiKey: mapKey }],
    [
      'expo-location',
      {
        locationWhenInUsePermission:
          'Your position finds places to eat near you. It is not stored.',
        locationAlwaysAndWhenInUsePermission: false,
        locationAlwaysPermission: false,
        // The library links Core Motion, so the key stays. Its default text claims a use.
        motionUsagePermission: 'Meal Decider does not use your motion activity.',
      },
    ],
    [
      'expo-image-picker',
      {
        photosPermission: 'Choose photos for your posts, tips, recipes and profile.',
        cameraPermission: false,
        microphonePermission: false,
      },
    ],
    [
      'expo-audio',
      { microphonePermission: false, recordAudioAndroid: false, enableBackgroundPlayback: false },
    ],
    // Built with Xcode 27, an app without a scene manifest ends at launch.
    ['expo-build-properties', { ios: { enableSceneSupport: true } }],
    './plugins/withStorageSize',
    './plugins/withoutCloudBackup',
  ],
};

export default config;
