import { PassThrough, Readable } from 'node:stream';
import { finished } from 'node:stream/promises';
import { ZipFile } from 'yazl';

import type { Holding, Subject } from '../../../platform/personal-data';
import { signedInUser } from '../../accounts/users';
import { holdingsOf } from '../declarations';
import { expensesCsv } from './expenses-csv';
import { readablePage } from './page';

const CHUNK_CHARACTERS = 64 * 1024;

const readmeFor = (holdings: Holding[]): string =>
  [
    'Your data in Meal Decider',
    '',
    'Unzip this, and open index.html in a browser to read it. expenses.csv opens in a spreadsheet.',
    'Your photos are in the photos folder. The files below are JSON lists, which Import reads.',
    '',
    ...holdings.map(({ key, label }) => `${key}.json: ${label}`),
    '',
  ].join('\n');

/** Compressing many small pieces one by one is slow. */
async function* inChunks(pieces: AsyncIterable<string>): AsyncIterable<string> {
  let chunk = '';
  for await (const piece of pieces) {
    chunk += piece;
    if (chunk.length < CHUNK_CHARACTERS) continue;
    yield chunk;
    chunk = '';
  }
  yield chunk;
}

async function* asJsonList(entries: AsyncIterable<unknown>): AsyncIterable<string> {
  yield '[';
  let separator = '';
  for await (const entry of entries) {
    // A list of one, less its brackets, is the entry indented as in a longer list.
    yield separator + JSON.stringify([entry], null, 2).slice(1, -2);
    separator = ',';
  }
  yield '\n]\n';
}

async function fill(zip: ZipFile, subject: Subject, signal: AbortSignal): Promise<void> {
  /** Resolves when the entry has been read, which a slow download holds back. */
  function add(path: string, content: Buffer | string | AsyncIterable<string>): Promise<void> {
    // The zip keeps each entry's stream to the end, so a photo's stream must not keep its bytes.
    const isPhoto = Buffer.isBuffer(content);
    const stream = isPhoto ? new PassThrough().end(content) : Readable.from(content);
    zip.addReadStream(stream, path, { compress: !isPhoto });
    return finished(stream, { signal });
  }

  const holdings = holdingsOf(subject.platform.features);
  await add('README.txt', readmeFor(holdings));
  await add('index.html', inChunks(readablePage(subject)));
  await add('expenses.csv', inChunks(expensesCsv(subject)));
  for (const holding of holdings) {
    await add(`${holding.key}.json`, inChunks(asJsonList(holding.export(subject))));
    for await (const { path, bytes } of holding.files?.(subject) ?? []) await add(path, bytes);
  }
  // Had a deletion begun meanwhile, the zip would look whole and lack part of the data.
  await signedInUser(subject.db, subject.userId);
  zip.end();
}

/** An account's data as a zip, made as it is read. A failure breaks the stream off. */
export function exportAccount(subject: Subject): Readable {
  const zip = new ZipFile();
  const output = zip.outputStream.pipe(new PassThrough());
  const abandoned = new AbortController();
  const fail = (error: Error): void => void output.destroy(error);
  output.once('close', () => abandoned.abort());
  zip.on('error', fail);
  fill(zip, subject, abandoned.signal).catch(fail);
  return output;
}
