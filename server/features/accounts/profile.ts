import { handleKey, PROOF_MINUTES } from '@meal-decider/core/accounts/fields';
import type { PasswordChange, ProfileChange } from '@meal-decider/core/accounts/requests';
import type { User } from '@meal-decider/core/accounts/user';

import { isUniqueViolation } from '../../platform/database/faults';
import { MINUTE } from '../../platform/durations';
import type { Platform } from '../../platform/platform';
import type { Session } from '../../platform/sessions';
import { assertUsablePhotos } from '../media/photos';
import { releaseUnusedPhotos } from '../media/unused';
import { confirmIdentity } from './confirm-identity';
import { hashPassword } from './passwords';
import { endProofs } from './proofs';
import { describeUser, freeHandle, handleTaken, signedInUser } from './users';

export function changeProfile(
  platform: Platform,
  userId: string,
  { displayName, handle, avatarUrl }: ProfileChange
): Promise<User> {
  return platform.writeAs(userId, async (trx) => {
    const before = await signedInUser(trx, userId);
    const avatar_url = avatarUrl === undefined ? before.avatar_url : avatarUrl;
    const isNewAvatar = avatar_url !== before.avatar_url;
    if (isNewAvatar && avatar_url !== null) await assertUsablePhotos(trx, userId, [avatar_url]);
    const display_name = displayName ?? before.display_name;
    const chosen =
      handle === null ? await freeHandle(trx, display_name) : (handle ?? before.handle);
    const changed = {
      avatar_url,
      display_name,
      handle: chosen,
      handle_key: handleKey(chosen),
    };
    try {
      await trx.updateTable('users').set(changed).where('id', '=', userId).execute();
    } catch (error) {
      throw isUniqueViolation(error) ? handleTaken() : error;
    }
    if (isNewAvatar && before.avatar_url)
      await releaseUnusedPhotos(trx, userId, [before.avatar_url]);
    return describeUser(trx, { ...before, ...changed });
  });
}

/** Sets, changes or resets the password, and ends every other sign-in and pending link. */
export async function changePassword(
  platform: Platform,
  session: Session,
  { password, currentPassword, code }: PasswordChange
): Promise<User> {
  const { userId, method, createdAt } = session;
  const freshFromMail = method === 'mail' && Date.now() - createdAt < PROOF_MINUTES * MINUTE;
  if (!freshFromMail || currentPassword || code) {
    await confirmIdentity(platform, userId, { password: currentPassword, code });
  }
  const password_hash = await hashPassword(password);
  return platform.writeAs(userId, async (trx) => {
    // The account's real owner may have ended this sign-in while the password was being hashed.
    await platform.sessions.assertLive(trx, session);
    // No earlier password or sign-in is left for a later first proof to end.
    const proven = code ? { email_proven_at: Date.now() } : {};
    await trx
      .updateTable('users')
      .set({ password_hash, ...proven })
      .where('id', '=', userId)
      .execute();
    await platform.sessions.endAll(trx, userId, session);
    const row = await signedInUser(trx, userId);
    await endProofs(trx, row.email, userId);
    return describeUser(trx, row);
  });
}
