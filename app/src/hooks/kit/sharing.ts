import { setStringAsync } from 'expo-clipboard';
import { t } from 'i18next';
import { Share } from 'react-native';

import { showNotice } from './notices';

export async function copyText(text: string): Promise<void> {
  showNotice(t((await setStringAsync(text)) ? 'kit:copied' : 'kit:copyFailed'));
}

/** Opens the system's share sheet; where there is none, as in most desktop browsers, copies. */
export async function shareText(message: string): Promise<void> {
  try {
    await Share.share({ message });
  } catch (error) {
    const wasCancelled = error instanceof Error && error.name === 'AbortError';
    if (!wasCancelled) await copyText(message);
  }
}
