import NetInfo from '@react-native-community/netinfo';

/** React Query's own manager starts out online, and so misses this in an app opened offline. */
export function onReconnect(listener: () => void): void {
  NetInfo.addEventListener(({ isConnected }) => isConnected && listener());
  // On the web NetInfo listens only to `navigator.connection`, which can miss a reconnection.
  globalThis.addEventListener?.('online', listener);
}
