import { expect, test } from 'vitest';

import { FEATURES } from '..';
import { MINUTE } from '../../platform/durations';
import { digest } from '../../platform/secrets';
import { ENGINE } from '../../testing/storage';
import { personalDataOf } from './declarations';
import { busyServer } from './testing/busy-server';
import {
  expectOnlyLedgerKnows,
  FINAL_STATUS,
  leave,
  receiptOf,
  runJobsNow,
} from './testing/leaver';
import { dumpTables, exportOf, tracesOf } from './testing/traces';

/** A crowd makes SQLite split and reuse pages, where old bytes linger. */
const ACCOUNTS = 200;
const LEAVER = ACCOUNTS / 2;
/** Each account deals with the next three, so those this close to the leaver have met them. */
const REACH = 3;

/** Tables in which an account cannot have three rows, with the number that it can have. */
const FEWER_ROWS = {
  users: 1,
  sync_totals: 1,
  entitlements: 1,
  tip_holds: 1,
  deletions: 0,
  erased_parts: 0,
};
/** The files of an export that refer to other people. */
const SHARED_FILES = /^(groupSpins|circles|reports|following|followers|blocks)\.json$/;

const textsWith = (marker: string, value: unknown) =>
  new Set(JSON.stringify(value).match(new RegExp(`"[^"]*${marker}[^"]*"`, 'g')));

test(
  `one of ${ACCOUNTS} busy accounts is deleted, and only the ledger knows of it`,
  async () => {
    const { server, people } = await busyServer(ACCOUNTS);
    const leaver = people[LEAVER];

    const signs = [leaver.id, leaver.marker, digest(leaver.email), digest(leaver.id)];
    const tables = await dumpTables(server.db);
    for (const { name, outsideDatabase } of personalDataOf(FEATURES)) {
      if (outsideDatabase) continue;
      const theirs = tables.get(name)!.filter((row) => signs.some((sign) => row.includes(sign)));
      expect
        .soft(theirs.length, `rows that a marker.ts put in ${name}`)
        .toBeGreaterThanOrEqual(FEWER_ROWS[name] ?? 3);
    }
    const before = await tracesOf(server, [leaver.marker]);
    for (const place of [
      /^files.photos/,
      /^outbox/,
      ...(ENGINE === 'sqlite' ? [/\.sqlite$/] : []),
    ]) {
      expect.soft(before).toContainEqual(expect.stringMatching(place));
    }

    const exportsBefore = [];
    for (const person of people) exportsBefore.push(await exportOf(person));
    const ownExport = JSON.stringify(exportsBefore[LEAVER]);
    for (const { email } of people.toSpliced(LEAVER, 1)) expect(ownExport).not.toContain(email);

    const receiptId = await leave(leaver);
    await runJobsNow(server);

    expect((await receiptOf(server, receiptId)).status).toBe(FINAL_STATUS);
    await expectOnlyLedgerKnows(server, leaver);

    for (const [index, person] of people.entries()) {
      if (index === LEAVER) continue;
      const [was, is] = [exportsBefore[index], await exportOf(person)];
      expect(Object.keys(is)).toEqual(Object.keys(was));
      for (const file of Object.keys(was)) {
        const hasMet = Math.abs(index - LEAVER) <= REACH;
        // The page repeats the JSON files, which are compared one by one.
        if (hasMet && file === 'index.html') continue;
        const mayRefer = hasMet && SHARED_FILES.test(file);
        if (!mayRefer) expect(is[file], file).toEqual(was[file]);
        else
          expect(textsWith(person.marker, is[file]), file).toEqual(
            textsWith(person.marker, was[file])
          );
      }
    }
  },
  10 * MINUTE
);
