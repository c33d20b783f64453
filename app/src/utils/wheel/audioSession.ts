import { setAudioModeAsync, type AudioPlayer } from 'expo-audio';

/** Makes the app's sounds obey the silent switch and play over the person's music. */
export function soundPolitely(): Promise<void> {
  return setAudioModeAsync({ playsInSilentMode: false, interruptionMode: 'mixWithOthers' });
}

/** A phone's player may be started at any time, and waits for its file by itself. */
export function mayStart(_player: AudioPlayer): boolean {
  return true;
}
