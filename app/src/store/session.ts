import { userSchema, type User } from '@meal-decider/core/accounts/user';
import { DEVICE_STORES } from '@meal-decider/core/deletion/device-stores';
import { sealedIdIn } from '@meal-decider/core/deletion/sealed-id';
import { create } from 'zustand';

import { defineStore, onStorageEvent } from '~/services/storage';
import { tokenVault } from '~/services/tokenVault';

export type SessionEnding = 'signedOut' | 'expired' | 'deleted';
export type SessionEvent =
  | { type: 'starting'; user: User; sealedId: string }
  | { type: 'ended'; reason: SessionEnding; user: User };

interface Session {
  user: User | null;
  token: string | null;
}

const SIGNED_OUT: Session = { user: null, token: null };

const heldAccount = defineStore({
  ...DEVICE_STORES.account,
  schema: userSchema,
});

export const useSession = create<Session>(() => SIGNED_OUT);

const listeners = new Set<(event: SessionEvent) => unknown>();

/**
 * `starting` is awaited before the new token is used; `ended` comes once the old one is gone.
 * Neither fires for a session that is restored, or that changed in another browser tab.
 */
export function onSessionEvent(listener: (event: SessionEvent) => unknown): () => void {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

async function tellListeners(event: SessionEvent): Promise<void> {
  for (const listener of listeners) await listener(event);
}

async function readSession(): Promise<Session> {
  const [user, token] = await Promise.all([heldAccount.get(), tokenVault.read()]);
  return user && token ? { user, token } : SIGNED_OUT;
}

export async function resumeSession(): Promise<void> {
  const session = await readSession();
  // iOS keeps the secure store across a reinstall; a token with no user beside it is a leftover.
  if (!session.token) await tokenVault.erase();
  useSession.setState(session);
}

export async function startSession({ user, token }: { user: User; token: string }): Promise<void> {
  // Nothing may be sent under one account's token while the device changes hands to another.
  if (useSession.getState().user?.id !== user.id) {
    useSession.setState(SIGNED_OUT);
    await tokenVault.erase();
  }
  await tellListeners({ type: 'starting', user, sealedId: sealedIdIn(token) });
  await tokenVault.write(token);
  await heldAccount.set(user);
  useSession.setState({ user, token });
}

export async function updateSessionUser(user: User): Promise<void> {
  if (useSession.getState().user?.id !== user.id) return;
  useSession.setState({ user });
  await heldAccount.update((stored) => (stored?.id === user.id ? user : stored));
}

export async function endSession(reason: SessionEnding): Promise<void> {
  const { user } = useSession.getState();
  if (!user) return;
  useSession.setState(SIGNED_OUT);
  await tokenVault.erase();
  await heldAccount.remove();
  await tellListeners({ type: 'ended', reason, user });
}

// Browser tabs share one storage, so they share one session.
onStorageEvent(async (event) => {
  const mayHaveChanged =
    event.type === 'cleared' || (event.type === 'value' && event.key === heldAccount.storageKey());
  if (mayHaveChanged) useSession.setState(await readSession());
});
