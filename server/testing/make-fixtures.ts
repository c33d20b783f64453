// Usage: tsx server/testing/make-fixtures.ts. Run it once for each release that changes a stored
// format, and keep the earlier folders: releases.sqlite.test.ts opens them all.
import { SAMPLE_PLACES } from '@meal-decider/core/places/sample/district';
import { favourites } from '@meal-decider/core/places/collections';
import { ownRecipes } from '@meal-decider/core/recipes/collections';
import { settings } from '@meal-decider/core/settings/collections';
import { wheelOptions, wheels } from '@meal-decider/core/wheel/collections';
import { sql } from 'kysely';
import { randomUUID } from 'node:crypto';
import { cp, mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { fileURLToPath } from 'node:url';

import manifest from '../../package.json';
import { runJobsNow } from '../features/deletion/testing/leaver';
import { uploadPhoto } from '../features/media/testing/pictures';
import { change } from '../features/sync/testing/changes';
import { newDevice } from '../features/sync/testing/device';
import { favourite, ownRecipe } from '../features/sync/testing/records';
import { PASSWORD } from './client';
import { bodyOf, changesOfDay } from './household';
import { startServer } from './server';
import { createStorage } from './storage';

const folder = fileURLToPath(new URL(`../fixtures/${manifest.version}`, import.meta.url));
await mkdir(path.dirname(folder), { recursive: true });
// Fails if the folder is there: a released fixture is never made again.
await mkdir(folder);

const storage = await createStorage('sqlite');
const server = await startServer({ storage, runJobs: false });
const signUp = (displayName: string, handle: string) =>
  server.signUp({ displayName, handle, email: `${handle}@example.com` });
const [aino, sam] = [await signUp('Aino Mäkelä', 'aino'), await signUp('Sam', 'sam')];
await bodyOf(aino.post('/entitlement', { offerId: 'yearly' }));

const photoUrl = await uploadPhoto(aino);
const placeId = SAMPLE_PLACES[0].id;
const [wheelId, optionId] = [randomUUID(), randomUUID()];
const changes = [
  change(settings, { key: 'currency', value: 'EUR' }),
  change(wheels, { name: 'Weeknights' }, wheelId),
  change(wheelOptions, { kind: 'text', label: 'Crème brûlée', wheelId, position: 1 }, optionId),
  change(ownRecipes, ownRecipe('Pea soup', [photoUrl])),
  change(favourites, favourite(placeId, 'Corner café')),
  // A Monday and the first of a month, so it has groceries and a budget.
  ...changesOfDay(new Date('2026-06-01T17:00:00Z'), wheelId, optionId),
];
await bodyOf(aino.post('/sync', { changes }));
await bodyOf(
  aino.put(`/places/${placeId}/tip`, { text: 'Good soup', rating: 8, price: 2, photoUrl: null })
);
await bodyOf(sam.put('/follows/aino'));
await bodyOf(aino.post('/posts', { photoUrl, caption: 'Thursday’s soup', placeId }));

const { code } = await bodyOf(aino.post('/groups', { title: 'Friday dinner' }));
await bodyOf(sam.post(`/groups/${code}/join`));
await bodyOf(aino.put(`/groups/${code}/pick`, { label: 'Tacos' }));
await bodyOf(sam.put(`/groups/${code}/pick`, { label: 'Ramen' }));
await bodyOf(aino.post(`/groups/${code}/spin`));

await bodyOf(aino.put('/followers/sam'));
const circle = await bodyOf(aino.post('/circles', { name: 'Home', timeZone: 'Europe/Helsinki' }));
const atCircle = `/circles/${circle.id}`;
await bodyOf(sam.post('/circles/join', { inviteUrl: circle.inviteUrl }));
await bodyOf(sam.put(`${atCircle}/usuals`, { usuals: [{ label: 'Pho' }], standIn: true }));
const night = await bodyOf(aino.post(`${atCircle}/spins`));
for (const member of [aino, sam])
  await bodyOf(member.put(`/groups/${night.code}/pick`, { label: 'Dal' }));
await bodyOf(aino.post(`/groups/${night.code}/spin`));
await bodyOf(aino.put(`${atCircle}/schedule`, { weekdays: [5], time: '18:00' }));
await bodyOf(sam.delete('/account/data/budget', { password: PASSWORD }));
await runJobsNow(server);
await writeFile(path.join(folder, 'export.zip'), await bodyOf(aino.get('/account/export')));

const device = newDevice();
await device.sync(aino);
await device.save(wheels, randomUUID(), { name: 'Made offline' });

await sql`vacuum`.execute(server.db);
await server.stop();
await cp(storage.dataDir, path.join(folder, 'data'), {
  recursive: true,
  filter: (file) => !file.endsWith('.lock'),
});
await storage.remove();
const save = (name: string, value: unknown) =>
  writeFile(path.join(folder, name), `${JSON.stringify(value, null, 2)}\n`);
await save('device.json', Object.fromEntries(device.disk.values));
await save('facts.json', { madeAt: new Date(), groupCode: code, placeId, circleId: circle.id });
