import { userSchema, type User } from '@meal-decider/core/accounts/user';
import { DEVICE_STORES } from '@meal-decider/core/deletion/device-stores';
import { signedIdIn } from '@meal-decider/core/deletion/signed-id';
import { handOver, keepOnlyUnsent, NOBODY, replicaOf } from '@meal-decider/core/sync/ownership';

import {
  landingAfter,
  landingOnSignIn,
  landsOnDeletion,
  type Landing,
  type Destination,
} from '~/navigation/landing';
import {
  attemptAll,
  forgetAccount,
  removeLooseData,
  wipeDevice,
} from '~/services/deletion/wipeDevice';
import { defineStore } from '~/services/storage';
import { deviceStorage } from '~/services/storage/device';
import { retireToken, tokenVault } from '~/services/tokenVault';
import { logError } from '~/utils/log';

import {
  beginScope,
  createScoped,
  currentScope,
  type Arrival,
  type Session,
  type SessionEnding,
} from './scope';

// Straight on the device, since it is written between one scope and the next.
export const heldAccount = defineStore(
  { ...DEVICE_STORES.account, schema: userSchema },
  deviceStorage
);

export const useSession = createScoped<{ user: User | null; token: string | null }>(
  ({ session }) => session ?? { user: null, token: null }
);

/** What becomes of the account's share of the device. */
const AFTER: Record<SessionEnding, (accountId: string) => Promise<void>> = {
  signedOut: forgetAccount,
  deleted: forgetAccount,
  revoked: (accountId) =>
    attemptAll([() => keepOnlyUnsent(deviceStorage, accountId), removeLooseData]),
  // It stays whole, out of sight: after a restore it may be the only copy.
  expired: removeLooseData,
};

async function readSession(): Promise<Session | null> {
  const [user, token] = await Promise.all([heldAccount.get(), tokenVault.read()]);
  return user && token ? { user, token } : null;
}

/** Begins the first scope, for whoever was signed in when the app last ran. */
export async function resumeSession(): Promise<void> {
  const session = await readSession();
  // iOS keeps the secure store across a reinstall; a token with no user beside it is a leftover.
  if (!session) await attemptAll([tokenVault.erase, () => heldAccount.remove()]);
  beginScope(session);
}

/** Browser tabs share one storage, so they share one session. */
export async function followOtherTab(): Promise<void> {
  const scope = currentScope();
  const session = await scope.guard(readSession());
  if (session?.token === scope.session?.token) return useSession.setState(session ?? {});
  const left = scope.session && !session ? scope.session.user.id : undefined;
  // Only the other tab knows why the sign-in ended.
  const arrival: Arrival = left
    ? { landing: landingAfter('expired'), ended: { reason: 'expired', accountId: left } }
    : { landing: scope.session ? {} : landingOnSignIn() };
  scope.end();
  const latest = await readSession();
  beginScope(latest, latest && left ? { landing: {} } : arrival);
}

async function storeSession({ user, token }: Session, landing: Landing): Promise<void> {
  const before = await readSession();
  if (before) {
    await heldAccount.remove();
    if (before.token !== token) await retireToken(before.token);
    if (before.user.id !== user.id) await AFTER.revoked(before.user.id);
  }
  await tokenVault.write(token);
  // Somebody who signs in only to delete the account must not take this device's data with it.
  if (!landsOnDeletion(landing)) await handOver(deviceStorage, NOBODY, user.id);
  await replicaOf(deviceStorage, user.id).transact(async ({ setState }) =>
    setState({ signedId: signedIdIn(token) })
  );
  await heldAccount.set(user);
}

/**
 * Replaces the scope, and with it every screen. The new one opens on `destination`, or else on the
 * screens from which the person went to sign in. Code that awaits this goes on in the new scope.
 */
export async function startSession(
  { user, token }: Session,
  destination?: Destination
): Promise<void> {
  const isAnothers = (currentScope().session?.user.id ?? user.id) !== user.id;
  const landing = isAnothers ? { ...destination } : landingOnSignIn(destination);
  currentScope().end();
  try {
    await storeSession({ user, token }, landing);
  } catch (error) {
    beginScope(null, { landing: { above: { name: 'SignIn' } } });
    throw error;
  }
  beginScope({ user, token }, { landing });
}

export async function updateSessionUser(user: User): Promise<void> {
  if (useSession.getState().user?.id !== user.id) return;
  useSession.setState({ user });
  await heldAccount.update((stored) => (stored?.id === user.id ? user : stored));
}

/** Replaces the account's scope by nobody's. Code that awaits this goes on in the new scope. */
export async function endSession(reason: SessionEnding): Promise<void> {
  const scope = currentScope();
  if (!scope.session || scope.hasEnded) return;
  const { user, token } = scope.session;
  const ended = { reason, accountId: user.id, leftData: false };
  const arrival: Arrival = { ended, landing: landingAfter(reason) };
  scope.end();
  await attemptAll([
    () => reason === 'signedOut' && retireToken(token),
    // Another tab may have signed somebody else in meanwhile.
    async () => (await tokenVault.read()) === token && tokenVault.erase(),
    () => heldAccount.update((stored) => (stored?.id === user.id ? null : stored)),
    () => AFTER[reason](user.id),
  ]).catch((error: unknown) => {
    logError('clear an account from the device', error);
    ended.leftData = true;
  });
  beginScope(null, arrival);
}

/** For somebody who is signed out: removes all that the app keeps, in storage and in memory. */
export async function eraseDevice(): Promise<void> {
  const landing = landingAfter('signedOut');
  currentScope().end();
  await wipeDevice().finally(() => beginScope(null, { landing }));
}
