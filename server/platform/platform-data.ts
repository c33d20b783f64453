import {
  countOwned,
  eraseOwned,
  impersonalTable,
  readOwned,
  type DataDeclaration,
  type Subject,
} from './personal-data';
import type { SessionsTable } from './database/tables';
import { SESSION_IDLE_DAYS } from './sessions';

const SESSIONS = { name: 'sessions', owner: 'user_id', orderBy: ['token_hash'] };

/** The platform's own tables. The accounts feature lists them, to be erased just before `users`. */
export const platformData: DataDeclaration[] = [
  {
    name: 'sessions',
    personal: true,
    part: 'account',
    what: 'The kind of each of your devices, when it signed in and was last used, and a hash of its token',
    why: 'To keep you signed in',
    keptFor: `Until you sign out, or ${SESSION_IDLE_DAYS} days after the last use`,
    holdings: [
      {
        key: 'signIns',
        label: 'Sign-ins',
        noun: ['sign-in', 'sign-ins'],
        count: (subject) => countOwned(SESSIONS, subject),
        async *export(subject: Subject): AsyncIterable<unknown> {
          for await (const { method, created_at, device_name } of readOwned<SessionsTable>(
            SESSIONS,
            subject
          )) {
            yield { device: device_name, method, signedInAt: new Date(created_at).toISOString() };
          }
        },
      },
    ],
    hide: ({ db, userId, platform }) => platform.sessions.endAll(db, userId),
    erase: (subject, limit) => eraseOwned(SESSIONS, subject, limit),
  },
  {
    name: 'jobs',
    personal: true,
    part: 'account',
    what: 'Background work that is waiting to be done for you',
    why: 'So that it is finished even if the server restarts',
    keptFor: 'Until it is done',
    holdings: [],
    erase: (subject, limit) => eraseOwned({ name: 'jobs', owner: 'user_id' }, subject, limit),
  },
  {
    name: 'rate_limits',
    personal: true,
    part: 'account',
    what: 'Counts of recent tries, such as wrong passwords, under a hash of your address, account or network',
    why: 'To slow down guessing and floods',
    keptFor: 'A day at most. Those of your address and account go when you delete it',
    holdings: [],
    async hide({ db, userId, platform }: Subject): Promise<void> {
      const user = db.selectFrom('users').select('email').where('id', '=', userId);
      await platform.limits.forgetAll(db, (await user.executeTakeFirstOrThrow()).email);
    },
    erase: ({ db, userId, platform }) => platform.limits.forgetAll(db, userId),
  },
  impersonalTable('seal_key', 'The key with which the server signs account ids'),
  impersonalTable('migrations', 'Which changes to the database’s layout have been made'),
];
