// `meal-decider serve`, except that it kills itself with SIGKILL at the point named by CRASH_AT.
import { FEATURES } from '../..';
import { Platform } from '../../../platform/platform';
import { readSettings } from '../../../platform/settings';
import { serve } from '../../../serve';
import { personalDataOf } from '../declarations';

const platform = await Platform.open(readSettings(process.env), FEATURES);
const declared = (name: string) => personalDataOf(FEATURES).find((data) => data.name === name)!;
const die = () => process.kill(process.pid, 'SIGKILL');

/** Dies after the nth call of a method has ended, or, with `before`, just before it begins. */
function dieAt(owner, method: string, { call = 1, before = false } = {}) {
  const real = owner[method].bind(owner);
  let calls = 0;
  owner[method] = async (...args) => {
    calls += 1;
    if (calls === call && before) die();
    const result = await real(...args);
    if (calls === call) die();
    return result;
  };
}

const POINTS = {
  drawing: () => dieAt(platform.events, 'publish'),
  hiding: () => dieAt(declared('users'), 'hide'),
  'writing the ledger': () => dieAt(platform.files, 'put', { before: true }),
  'erasing records': () => dieAt(declared('sync_records'), 'erase', { call: 2 }),
  'erasing a photo': () => dieAt(platform.files, 'delete'),
  'erasing the account row': () => dieAt(declared('users'), 'erase', { call: 2 }),
  mailing: () => dieAt(platform.mail, 'send', { before: true }),
  wiping() {
    const pause = platform.sqlite!.withWritesPaused.bind(platform.sqlite);
    platform.sqlite!.withWritesPaused = (work) =>
      pause(() => {
        if (!String(work).includes('vacuum')) return work();
        setTimeout(die, 5);
        // The wipe is never let to be recorded, however quickly it ends.
        return work().then(() => new Promise(() => {}));
      });
  },
};

POINTS[process.env.CRASH_AT!]();
console.log(`Meal Decider is running at ${(await serve(platform)).url}`);
