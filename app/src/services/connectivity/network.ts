import NetInfo from '@react-native-community/netinfo';

/** Reports how it is now, and each change. Returns the function that stops it. */
export function watchNetwork(report: (isOnline: boolean) => void): () => void {
  // By default NetInfo probes a Google address; the app talks to its own server only.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return NetInfo.addEventListener(({ isConnected }) => report(isConnected !== false));
}
