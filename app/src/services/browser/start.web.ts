import { logged } from '~/utils/log';

import { loadSharedCodeLate } from './lateCode';
import { shieldSecondTaps } from './tapShield';
import { installAndFollowReleases, reloadIfReleaseIsGone } from './updates';

/** The worker fetches every file, which must not compete with those of the first screens. */
const INSTALL_AFTER_MS = 3000;

function install(): void {
  // On a plain-HTTP address a browser has neither of these.
  if (!isSecureContext) return;
  // Otherwise Safari clears a site that goes unvisited, unsent edits and all.
  navigator.storage?.persist?.().catch(logged('ask to keep the storage'));
  if (!__DEV__ && 'serviceWorker' in navigator)
    installAndFollowReleases().catch(logged('install the web app'));
}

export function setUpBrowser(): void {
  shieldSecondTaps();
  loadSharedCodeLate(() => void reloadIfReleaseIsGone().catch(logged('look for a new release')));
  setTimeout(install, INSTALL_AFTER_MS);
}
