import { storesByLifetime } from '@meal-decider/core/deletion/device-stores';
import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { format, resolveConfig } from 'prettier';
import { expect, test } from 'vitest';

import { FEATURES } from '..';
import { privacyNoticeOf } from './declarations';

const DOC = path.resolve(import.meta.dirname, '../../../docs/privacy.md');
const GENERATED = /(?<=<!-- generated: start -->\n)[^]*(?=<!-- generated: end -->)/;

const table = (rows: string[][]) =>
  [rows[0], rows[0].map(() => '---'), ...rows.slice(1)].map((row) => `| ${row.join(' | ')} |`);

function generate() {
  const { stored, stays } = privacyNoticeOf(FEATURES);
  const impersonal = FEATURES.flatMap(({ data = [] }) => data).filter((data) => !data.personal);
  return [
    '\n### On the server\n',
    ...table([
      ['Table or store', 'What', 'Why', 'Kept'],
      ...stored.map(({ name, what, why, keptFor }) => [`\`${name}\``, what, why, keptFor]),
    ]),
    `\nThese hold nothing personal: ${impersonal.map(({ name }) => `\`${name}\``).join(', ')}.`,
    '\n### On a device\n',
    ...table([
      ['Store', 'What and why', 'Kept'],
      ...storesByLifetime().flatMap(({ keptFor, stores }) =>
        stores.map(({ name, holds }) => [`\`${name}\``, holds, keptFor])
      ),
    ]),
    '\n### After a deletion',
    '\nBefore they confirm, a person is told what stays:\n',
    ...stays.map((sentence) => `- ${sentence}`),
    '\n',
  ].join('\n');
}

test('docs/privacy.md shows the declarations (`npx vitest run privacy-doc -u` rewrites it)', async () => {
  const written = await readFile(DOC, 'utf8');
  expect(written).toMatch(GENERATED);
  const options = { ...(await resolveConfig(DOC)), parser: 'markdown', plugins: [] };
  await expect(await format(written.replace(GENERATED, generate), options)).toMatchFileSnapshot(
    DOC
  );
});
