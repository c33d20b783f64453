import path from 'node:path';

export const ROOT = path.resolve(import.meta.dirname, '..');
export const APP = path.join(ROOT, 'app');
export const GENERATED = path.join(APP, 'generated');
/** What the web build serves beside the app. Not in `app/public`, which phones would get too. */
export const PUBLIC = path.join(GENERATED, 'public');
export const DIST = path.join(ROOT, 'dist');
/** Both phones' release JavaScript as text, which the tests run, and the server that it calls. */
export const PHONE_BUNDLES = path.join(ROOT, '.cache/phones');
export const PHONE_SERVER = 'https://meals.example.com';

/** Expo's command line works from what is installed, and reports to nobody. */
export const EXPO_ENV = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };
export const WEB_ENV = { ...EXPO_ENV, EXPO_PUBLIC_FOLDER: path.relative(APP, PUBLIC) };
