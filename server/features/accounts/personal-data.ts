import { PROOF_MINUTES } from '@meal-decider/core/accounts/fields';

import {
  countOwned,
  eraseOwned,
  type DataDeclaration,
  type Subject,
} from '../../platform/personal-data';
import { platformData } from '../../platform/platform-data';
import { SESSION_IDLE_DAYS } from '../../platform/sessions';
import { endProofs } from './proofs';
import { describeUser, findUser, signedInUser } from './users';

const REVOKED_SESSIONS = { name: 'revoked_sessions', owner: 'user_id', orderBy: ['token_hash'] };

/** Frees the address and handle. What is filed under the address goes now, while it is known. */
async function hideAccount({ db, userId, platform }: Subject): Promise<void> {
  const email = (await findUser(db, 'id', userId))?.email;
  if (!email) return;
  await endProofs(db, email, userId);
  await platform.mail.discardFor(email, userId);
  // Unique, and neither a possible address nor a possible handle.
  const vacated = `~${userId}`;
  await db
    .updateTable('users')
    .set({
      deleting_at: Date.now(),
      email: vacated,
      handle: vacated,
      handle_key: vacated,
      display_name: '',
      avatar_url: null,
      password_hash: null,
    })
    .where('id', '=', userId)
    .execute();
}

const goesWithTheAddress = {
  personal: true as const,
  part: 'account' as const,
  why: 'To sign you in without a password',
  keptFor: `Until it is used, and ${PROOF_MINUTES} minutes at most`,
  holdings: [],
  erase: async () => 0,
};

export const personalData: DataDeclaration[] = [
  {
    name: 'sign_in_proofs',
    what: 'Your address, hashes of the link and code mailed to it, an unfinished sign-up with a hash of the network and kind of device that it came from, a change of address, and the page and pick that you were on',
    ...goesWithTheAddress,
  },
  {
    name: 'outbox',
    outsideDatabase: true,
    what: 'Sign-in mail waiting to be passed on, where the server sends none itself',
    ...goesWithTheAddress,
  },
  {
    name: 'revoked_sessions',
    part: 'account',
    personal: true,
    what: 'A hash of the token of each device that you signed out from another',
    why: 'So that the device clears your data when it next connects',
    keptFor: `${SESSION_IDLE_DAYS} days`,
    holdings: [],
    erase: (subject, limit) => eraseOwned(REVOKED_SESSIONS, subject, limit),
  },
  ...platformData,
  {
    name: 'users',
    personal: true,
    part: 'account',
    what: 'Your email address, name, handle, picture and a hash of your password',
    why: 'To sign you in, and to show your name to friends',
    keptFor: 'Until you delete your account',
    holdings: [
      {
        key: 'account',
        label: 'Account and profile',
        noun: ['profile', 'profiles'],
        seenBy: 'Your name, handle and picture are seen by others',
        count: (subject) => countOwned({ name: 'users', owner: 'id' }, subject),
        async *export({ db, userId }: Subject): AsyncIterable<unknown> {
          yield await describeUser(db, await signedInUser(db, userId));
        },
      },
    ],
    hide: hideAccount,
    async erase({ db, userId }: Subject): Promise<number> {
      const erased = await db.deleteFrom('users').where('id', '=', userId).executeTakeFirst();
      return Number(erased.numDeletedRows);
    },
  },
];
