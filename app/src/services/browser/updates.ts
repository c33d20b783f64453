import { logged } from '~/utils/log';

import { quietMoment, wouldReloadLoseAnything } from './quiet';

const CHECK_EVERY_MS = 60 * 60 * 1000;

/**
 * A new release's worker waits until a tab is quiet, and until then the old one serves the old
 * files. Every other tab reloads at a quiet moment of its own.
 */
export async function installAndFollowReleases(): Promise<void> {
  const { serviceWorker } = navigator;
  const registration = await serviceWorker.register('/sw.js');
  let running = registration.active;
  let isUpdating = false;

  async function update(): Promise<void> {
    if (isUpdating) return;
    isUpdating = true;
    await quietMoment();
    const { waiting } = registration;
    if (!waiting) return location.reload();
    // A tab that was touched while the worker took over waits for its next quiet moment.
    waiting.addEventListener('statechange', () => {
      if (waiting.state === 'activating') return;
      if (!wouldReloadLoseAnything()) return location.reload();
      void quietMoment().then(() => location.reload());
    });
    waiting.postMessage({ type: 'SKIP_WAITING' });
  }

  function follow(worker: ServiceWorker | null): void {
    const look = (): void => {
      // The first worker of all holds the release that is already running.
      running ??= worker;
      if (worker !== running && worker?.state === 'installed') void update();
    };
    look();
    worker?.addEventListener('statechange', look);
  }
  follow(registration.waiting);
  follow(registration.installing);
  registration.addEventListener('updatefound', () => follow(registration.installing));

  // Offline it fails, and a later check finds the release.
  const check = (): void => void registration.update().catch(() => false);
  document.addEventListener('visibilitychange', () => document.hidden || check());
  addEventListener('online', check);
  setInterval(check, CHECK_EVERY_MS);
}

/** For code that could not be fetched: a newer release may have replaced it on the server. */
export async function reloadIfReleaseIsGone(): Promise<void> {
  const entry = document.querySelector<HTMLScriptElement>('script[src*="/index-"]');
  if (!entry) return;
  const answer = await fetch(entry.src, { method: 'HEAD', cache: 'no-store' }).catch(
    logged('look for an update')
  );
  if (answer?.status !== 404) return;
  // A worker that lacks the file would only hand out this release again.
  const registration = await navigator.serviceWorker?.getRegistration();
  await registration?.unregister();
  if (wouldReloadLoseAnything()) await quietMoment();
  location.reload();
}
