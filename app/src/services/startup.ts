import NetInfo from '@react-native-community/netinfo';
import { onlineManager } from '@tanstack/react-query';
import { t } from 'i18next';
import { Platform } from 'react-native';

import { keepServerCacheCurrent } from '~/api/serverCache';
import { showNotice } from '~/hooks/kit/notices';
import { navigationRef } from '~/navigation/navigationRef';
import { onSessionEvent, resumeSession } from '~/store/session';

import { keepEntitlementCurrent } from './billing/start';
import { startDeletionWatch } from './deletion/start';
import { keepRecipesOffline } from './recipes/start';
import { startSync } from './sync/start';

function watchConnection(): void {
  // React Query hears the browser's own online events.
  if (Platform.OS === 'web') return;
  // By default NetInfo probes a Google address; the app talks to its own server only.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  NetInfo.addEventListener(({ isConnected }) => onlineManager.setOnline(isConnected !== false));
}

function signInAgainOnExpiry(): void {
  onSessionEvent((event) => {
    if (event.type !== 'ended' || event.reason !== 'expired') return;
    showNotice(t('shell:signedOut'));
    if (navigationRef.isReady()) navigationRef.navigate('SignIn');
  });
}

/** Everything that runs once, before the first screen. */
export async function startUp(): Promise<void> {
  // Unreadable storage is reported by the stores themselves; the app then opens signed out.
  await resumeSession().catch(() => undefined);
  watchConnection();
  keepServerCacheCurrent();
  signInAgainOnExpiry();
  startSync();
  startDeletionWatch();
  keepRecipesOffline();
  await keepEntitlementCurrent();
}
