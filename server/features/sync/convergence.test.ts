import { budgets, expenses } from '@meal-decider/core/budget/collections';
import type { AnyCollection } from '@meal-decider/core/sync/collection';
import type { Transport } from '@meal-decider/core/sync/engine';
import { compareVersions, type Version } from '@meal-decider/core/sync/version';
import { wheels } from '@meal-decider/core/wheel/collections';
import fc from 'fast-check';
import { randomUUID } from 'node:crypto';
import { afterEach, expect, it, vi } from 'vitest';

import { serverForFile } from '../../testing/fixtures';
import { findRecord } from './queries';
import { newDevice } from './testing/device';

const server = await serverForFile();
afterEach(() => vi.useRealTimers());

const HOUR = 3_600_000;
const RECORDS: { collection: AnyCollection; id: string; make(n: number): unknown }[] = [
  { collection: wheels, id: randomUUID(), make: (n) => ({ name: `Wheel ${n}` }) },
  { collection: budgets, id: '2026-03', make: (n) => ({ month: '2026-03', limit: n + 1 }) },
  {
    collection: expenses,
    id: randomUUID(),
    make: (n) => ({ amount: n + 1, category: 'coffee', date: `2026-0${1 + (n % 3)}-05`, note: '' }),
  },
];

const device = fc.nat(2);
const skew = fc.constantFrom(0, HOUR, -HOUR, 400 * 24 * HOUR, 1500);
const FAULTS = ['none', 'none', 'offline', 'requestLost', 'answerLost', 'twoTabs'] as const;
const steps = fc.oneof(
  { weight: 3, arbitrary: fc.record({ device, edit: fc.nat(2), deletes: fc.boolean() }) },
  { weight: 1, arbitrary: fc.record({ device, edit: fc.nat(2), deletes: fc.constant(false) }) },
  { weight: 4, arbitrary: fc.record({ device, fault: fc.constantFrom(...FAULTS) }) }
);
const clockChange = fc.record({ device, skew });
type Step =
  (typeof steps extends fc.Arbitrary<infer S> ? S : never) | { device: number; skew: number };

class Lost extends Error {}

/** Plays the steps, lets every device sync, and checks that all agree with the server. */
async function play(skews: number[], script: Step[], msPerStep: number) {
  vi.setSystemTime(Date.now());
  const account = await server.signUp();
  const devices = skews.map(newDevice);
  for (const each of devices) await each.sync(account);
  const acknowledged = new Map<string, Version>();
  const lastEdits = new Map<string, unknown>();

  const network =
    (fault: string) =>
    (real: Transport): Partial<Transport> => ({
      pull: (since) => (fault === 'offline' ? Promise.reject(new Lost()) : real.pull(since)),
      async push(changes) {
        if (fault === 'requestLost') throw new Lost();
        const answer = await real.push(changes);
        changes.forEach(({ id, updatedAt, data }, index) => {
          const [version, held] = [
            { updatedAt: Date.parse(updatedAt), data },
            acknowledged.get(id),
          ];
          const isLatest = !held || compareVersions(version, held) > 0;
          if (answer.results[index]!.status === 'applied' && isLatest)
            acknowledged.set(id, version);
        });
        if (fault === 'answerLost') throw new Lost();
        return answer;
      },
    });

  for (const [n, step] of script.entries()) {
    vi.setSystemTime(Date.now() + msPerStep);
    const acting = devices[step.device]!;
    if ('skew' in step) acting.clock.skewMs = step.skew;
    else if ('edit' in step) {
      const { collection, id, make } = RECORDS[step.edit]!;
      const data = step.deletes && (await acting.replica.get(collection, id)) ? null : make(n);
      await (data ? acting.save(collection, id, data) : acting.remove(collection, id));
      lastEdits.set(id, data);
    } else {
      const tabs = step.fault === 'twoTabs' ? [1, 2] : [1];
      await Promise.all(tabs.map(() => acting.sync(account, network(step.fault)))).catch(
        (error) => {
          if (!(error instanceof Lost)) throw error;
        }
      );
    }
  }

  for (const each of [...devices, ...devices]) await each.sync(account, network('none'));
  for (const { collection, id } of RECORDS) {
    const data = await findRecord(server.db, account.id, collection, id);
    expect(data).toEqual(acknowledged.get(id)?.data ?? null);
    for (const each of devices) {
      expect(await each.replica.list(collection)).toEqual(data ? [{ id, data }] : []);
      expect(await each.queue()).toMatchObject({ waiting: 0, refused: 0 });
    }
  }
  return { acknowledged, lastEdits };
}

const skews = fc.tuple(skew, skew, skew);
const LONG = { minLength: 10, maxLength: 40 };
const RUNS = { seed: 4, numRuns: 30 };

it('ends on the edit that was really made last, however wrong the three clocks are', async () => {
  const property = fc.asyncProperty(skews, fc.array(steps, LONG), async (clocks, script) => {
    const { acknowledged, lastEdits } = await play(clocks, script, 1000);
    for (const [id, data] of lastEdits) expect(acknowledged.get(id)!.data).toEqual(data);
  });
  await fc.assert(property, RUNS);
}, 120_000);

it('converges and keeps the last acknowledged write when clocks jump and edits tie', async () => {
  const script = fc.array(fc.oneof(steps, steps, steps, clockChange), LONG);
  const property = fc.asyncProperty(skews, script, fc.constantFrom(0, 1), async (...run) => {
    await play(...run);
  });
  await fc.assert(property, RUNS);
}, 120_000);
