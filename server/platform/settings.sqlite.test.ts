import { expect, test } from 'vitest';

import { networkOf } from './http/caller';
import { readSettings } from './settings';

test('the defaults listen on loopback and trust no proxy', () => {
  expect(readSettings({ PORT: '', SMTP_URL: ' ' })).toMatchObject({
    port: 3000,
    host: '127.0.0.1',
    trustProxy: 0,
    smtpUrl: undefined,
  });
});

test('settings are read as people write them', () => {
  expect(
    readSettings({ PORT: ' 80 ', PUBLIC_URL: 'HTTPS://Meals.Example.org/', TRUST_PROXY: 'True' })
  ).toMatchObject({ port: 80, publicUrl: 'https://meals.example.org', trustProxy: 1 });
});

test.each([
  ['PORT', 'http', /^PORT must be a whole number/],
  ['PUBLIC_URL', 'meals.example.org', /^PUBLIC_URL must be an address/],
  ['PUBLIC_URL', 'https://example.org/meals', /^PUBLIC_URL must have no path/],
  ['DATABASE_URL', 'mysql://me:hunter2@db/x', /^DATABASE_URL must be an address(?!.*hunter2)/],
  ['TRUST_PROXY', 'yes', /^TRUST_PROXY must be/],
  ['S3_BUCKET', 'photos', /S3_ENDPOINT is needed[^]*S3_SECRET_ACCESS_KEY is needed/],
])('%s=%s is refused by name', (name, value, message) => {
  expect(() => readSettings({ [name]: value })).toThrow(message);
});

test.each([
  ['203.0.113.9', '203.0.113.9'],
  ['::ffff:203.0.113.9', '203.0.113.9'],
  ['2001:db8::1', '2001:db8:0:0'],
  ['2001:0DB8:0:0:a:b:c:d', '2001:db8:0:0'],
  ['2001::5:6:7:8:9', '2001:0:0:5'],
  ['203.0.113.9:4711', '203.0.113.9'],
  ['[2001:db8::1]:4711', '2001:db8:0:0'],
  ['not an address', 'unknown'],
])('%s is limited as the network %s', (ip, network) => {
  expect(networkOf({ ip })).toBe(network);
});
