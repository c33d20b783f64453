import { wheels } from '@meal-decider/core/wheel/collections';
import { randomBytes } from 'node:crypto';
import { expect } from 'vitest';

import { digest } from '../../../platform/secrets';
import type { Account, Client } from '../../../testing/client';
import type { TestServer } from '../../../testing/server';
import { ENGINE } from '../../../testing/storage';
import { uploadPhoto } from '../../media/testing/pictures';
import { change } from '../../sync/testing/changes';
import { ledgerEntryOf, tracesOf } from './traces';

export const FINAL_STATUS = ENGINE === 'sqlite' ? 'wiped' : 'erased';

export const newMarker = () =>
  Array.from(randomBytes(12), (byte) => String.fromCharCode(97 + (byte % 26))).join('');

export const detailsMarked = (marker: string) => ({
  email: `${marker}@example.com`,
  handle: marker,
  displayName: `Eater ${marker}`,
});

export const wheelsNamed = (name: string, count: number) => ({
  changes: Array.from({ length: count }, () => change(wheels, { name })),
});

/** An account with wheels and two photos, whose address, handle and words hold its marker. */
export async function signUpLeaver(server: Pick<TestServer, 'signUp'>, wheelCount = 3) {
  const marker = newMarker();
  const account = await server.signUp(detailsMarked(marker));
  expect((await account.post('/sync', wheelsNamed(marker, wheelCount))).status).toBe(200);
  return { ...account, marker, photos: [await uploadPhoto(account), await uploadPhoto(account)] };
}

/** Asks for the deletion, and gives the receipt's id. */
export async function leave(account: Account): Promise<string> {
  const { status, body } = await account.delete('/account', { password: account.password });
  expect({ status, body }).toMatchObject({ status: 202 });
  return body.receiptId;
}

/** Asks for one part's erasure, and gives the receipt's id. */
export async function erase(account: Account, part: string): Promise<string> {
  const { status, body } = await account.delete(`/account/data/${part}`, {
    password: account.password,
  });
  expect({ status, body }).toMatchObject({ status: 202 });
  return body.receiptId;
}

export const receiptOf = async (server: Client, receiptId: string) =>
  (await server.get(`/deletions/${receiptId}`)).body;

/** Runs the jobs now, without waiting for their back-off or for a dead server's lease. */
export async function runJobsNow({ db, platform }: TestServer) {
  await db.updateTable('jobs').set({ run_at: 0, lease: null, leased_until: 0 }).execute();
  await platform.jobs.runDue();
}

export async function expectOnlyLedgerKnows(
  server: TestServer,
  who: { id: string; email: string; marker: string }
) {
  expect(await tracesOf(server, [who.marker, digest(who.email), digest(who.id)])).toEqual([]);
  expect(await tracesOf(server, [who.id])).toEqual([ledgerEntryOf(who.id)]);
}
