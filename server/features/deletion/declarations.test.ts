import { DATA_PARTS } from '@meal-decider/core/deletion/parts';
import { expect, test } from 'vitest';

import { FEATURES } from '..';
import { serverForFile } from '../../testing/fixtures';
import { holdingsOf, inErasureOrder, personalDataOf } from './declarations';

const server = await serverForFile();
const declared = FEATURES.flatMap(({ data = [] }) => data);
const tables = await server.db.introspection.getTables();

test('each table of the live schema has exactly one declaration', () => {
  const declaredTables = declared.filter((data) => !data.outsideDatabase).map(({ name }) => name);
  expect(declaredTables.sort()).toEqual(tables.map(({ name }) => name).sort());
});

test('no table that names an account is declared impersonal', () => {
  const impersonal = declared.filter((data) => !data.personal).map(({ name }) => name);
  const suspects = tables
    .filter(({ name }) => impersonal.includes(name))
    .flatMap(({ name, columns }) => columns.map((column) => `${name}.${column.name}`))
    .filter((column) => /\.(email|(user|owner|author|account|host)_id)$/.test(column));
  expect(suspects).toEqual([]);
});

test('all personal data belongs to one of the seven parts, or is the account itself', () => {
  const known = [...DATA_PARTS, 'account'];
  for (const { name, part } of personalDataOf(FEATURES)) {
    expect([...known, 'several'], name).toContain(part);
  }
  expect(new Set(holdingsOf(FEATURES).map(({ part }) => part))).toEqual(new Set(known));
});

test('no two holdings share a file of the export', () => {
  const keys = holdingsOf(FEATURES).map(({ key }) => key);
  expect(keys).toEqual([...new Set(keys)]);
});

test('the account’s own row is erased last', () => {
  expect(inErasureOrder(FEATURES).at(-1)?.name).toBe('users');
});

test('anyone can read what is stored', async () => {
  const { stored } = (await server.get('/privacy')).body;
  expect(stored.map(({ name }) => name)).toEqual(expect.arrayContaining(['users', 'photos']));
});
