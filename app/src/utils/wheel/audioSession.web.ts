import type { AudioPlayer } from 'expo-audio';

/** Safari alone has this, and alone would ignore the silent switch and stop the music. */
export async function soundPolitely(): Promise<void> {
  const { audioSession } = navigator as { audioSession?: { type: string } };
  if (audioSession) audioSession.type = 'ambient';
}

/** A browser refuses an untouched page or a missing file, and expo-audio leaves that uncaught. */
export function mayStart(player: AudioPlayer): boolean {
  return navigator.userActivation?.hasBeenActive !== false && player.duration > 0;
}
