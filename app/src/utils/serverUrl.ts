import Constants from 'expo-constants';
import { Platform } from 'react-native';

const DEVELOPMENT_PORT = 3000;

function findOrigin(): string {
  // A built web app always talks to the server that served it.
  if (Platform.OS === 'web' && !__DEV__) return window.location.origin;
  const configured = process.env.EXPO_PUBLIC_API_URL;
  if (configured) return configured.replace(/(\/api)?\/*$/, '');
  // In development the server runs on the machine that serves the bundle.
  const host = Platform.OS === 'web' ? window.location.host : Constants.expoConfig?.hostUri;
  return `http://${host?.replace(/:\d+$/, '') ?? 'localhost'}:${DEVELOPMENT_PORT}`;
}

const origin = findOrigin();

/** The full address of a path on our server. */
export function serverUrl(path: string): string {
  return origin + path;
}
