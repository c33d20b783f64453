import { Refusal } from '@meal-decider/core/common/refusal';
import { MAX_PHOTO_BYTES, MAX_PHOTOS_PER_ACCOUNT } from '@meal-decider/core/media/photo';
import { SYNC_LIMITS } from '@meal-decider/core/sync/protocol';
import { COLLECTIONS } from '@meal-decider/core/sync/registry';
import { JSONParser } from '@streamparser/json';
import type { FileHandle } from 'node:fs/promises';
import path from 'node:path/posix';
import { Readable } from 'node:stream';
import { finished } from 'node:stream/promises';
import { crc32 } from 'node:zlib';
import { fromFdPromise, type Entry, type ZipFile } from 'yauzl';

import { damaged, foreign, tooLarge } from './refusals';

/** macOS adds a hidden entry for each file. */
const MAX_ENTRIES = 3 * MAX_PHOTOS_PER_ACCOUNT;
/** A full account, with room for the export's indentation and its readable page. */
const MAX_TEXT_BYTES = 3 * SYNC_LIMITS.accountBytes;
const MAX_RECORD_BYTES = 4 * SYNC_LIMITS.recordBytes;
/** Photos hardly compress, so they unpack to little more than the zip's own size. */
const MAX_PHOTO_SWELLING_BYTES = 500e6;
const PAGE_RECORDS = 250;

// Too many programs write a settings.json for it to be a sign.
const RECORD_FILES = COLLECTIONS.map(({ name }) => `${name}.json`).filter(
  (name) => name !== 'settings.json'
);
const OTHER_SIGNS = ['README.txt', 'account.json', 'photos.json'];

async function listEntries(file: FileHandle): Promise<[ZipFile, Entry[]]> {
  try {
    const zip = await fromFdPromise(file.fd);
    if (zip.entryCount > MAX_ENTRIES) {
      throw tooLarge(`That zip holds over ${MAX_ENTRIES.toLocaleString('en')} files.`);
    }
    const entries = [];
    for await (const entry of zip.eachEntry()) entries.push(entry);
    return [zip, entries];
  } catch (error) {
    if (error instanceof Refusal) throw error;
    const { buffer: start } = await file.read(Buffer.alloc(2), 0, 2, 0);
    throw start.toString() === 'PK'
      ? damaged('That zip is damaged or incomplete.')
      : foreign('That file is not a zip.');
  }
}

/** An export that was unzipped and zipped again usually lies in a folder. */
function folderOfExport(entries: Entry[]): string {
  const names = new Set(entries.map(({ fileName }) => fileName));
  const signsIn = (folder: string, signs: string[]): number =>
    signs.filter((sign) => names.has(path.join(folder, sign))).length;
  const [folder, another] = [...new Set([...names].map(path.dirname))].filter((candidate) => {
    const records = signsIn(candidate, RECORD_FILES);
    return records > 0 && records + signsIn(candidate, OTHER_SIGNS) > 1;
  });
  if (folder === undefined) throw foreign('That zip is not an export of Meal Decider.');
  if (another !== undefined) throw foreign('That zip holds several exports.');
  return folder;
}

function checkSizes(files: Map<string, Entry>): void {
  let [textBytes, swelling] = [0, 0];
  for (const [name, { compressedSize, uncompressedSize }] of files) {
    if (!name.endsWith('.jpg')) textBytes += uncompressedSize;
    else
      swelling += uncompressedSize > MAX_PHOTO_BYTES ? Infinity : uncompressedSize - compressedSize;
  }
  if (textBytes > MAX_TEXT_BYTES || swelling > MAX_PHOTO_SWELLING_BYTES) {
    throw tooLarge('That zip is too large: it unpacks to more than an account can hold.');
  }
}

/** An export's files, read as streams and checked against their checksums. */
export class ExportArchive {
  private constructor(
    private readonly zip: ZipFile,
    private readonly files: Map<string, Entry>
  ) {}

  static async open(file: FileHandle): Promise<ExportArchive> {
    const [zip, entries] = await listEntries(file);
    const folder = folderOfExport(entries);
    const files = new Map(entries.map((entry) => [path.relative(folder, entry.fileName), entry]));
    checkSizes(files);
    const archive = new ExportArchive(zip, files);
    await archive.verify();
    return archive;
  }

  has(name: string): boolean {
    return this.files.has(name);
  }

  private async *chunksOf(name: string): AsyncIterable<Buffer> {
    const entry = this.files.get(name);
    if (!entry) return;
    if (entry.isEncrypted()) throw foreign('That zip is locked with a password.');
    if (!entry.canDecodeFileData()) throw foreign('That zip is packed in an unusual way.');
    const broken = damaged(`${name} in that zip is damaged.`);
    let checksum = 0;
    try {
      // A name is outside the checksum, but is written twice.
      const { fileName } = await this.zip.readLocalFileHeaderPromise(entry);
      if (!fileName.equals(entry.fileNameRaw)) throw broken;
      for await (const chunk of await this.zip.openReadStreamPromise(entry)) {
        checksum = crc32(chunk as Buffer, checksum);
        yield chunk as Buffer;
      }
    } catch {
      throw broken;
    }
    if (checksum !== entry.crc32) throw broken;
  }

  /** Reads every file through, to find damage before anything is written. */
  private async verify(): Promise<void> {
    for (const name of this.files.keys())
      await finished(Readable.from(this.chunksOf(name)).resume());
  }

  async bytesOf(name: string): Promise<Buffer> {
    return Buffer.concat(await Readable.from(this.chunksOf(name)).toArray());
  }

  /** The entries of `<key>.json`, a page at a time. A file that is not there has none. */
  async *pagesOf(key: string): AsyncIterable<unknown[]> {
    const name = `${key}.json`;
    if (!this.has(name)) return;
    const notAList = damaged(`${name} in that zip is damaged: it is not a JSON list in UTF-8.`);
    const text = new TextDecoder('utf-8', { fatal: true });
    const parser = new JSONParser({ paths: ['$.*'], keepStack: false });
    const page: unknown[] = [];
    let [pageBytes, recordBytes, hasBegun] = [0, 0, false];
    parser.onValue = ({ value }) => {
      page.push(value);
      recordBytes = 0;
    };

    for await (const chunk of this.chunksOf(name)) {
      pageBytes += chunk.length;
      recordBytes += chunk.length;
      try {
        const part = text.decode(chunk, { stream: true });
        if (!hasBegun && !part.trimStart().startsWith('[')) throw notAList;
        hasBegun = true;
        parser.write(part);
      } catch {
        throw notAList;
      }
      if (recordBytes > MAX_RECORD_BYTES) throw tooLarge(`A record in ${name} is too large.`);
      while (page.length >= PAGE_RECORDS || (page.length > 0 && pageBytes > MAX_RECORD_BYTES)) {
        yield page.splice(0, PAGE_RECORDS);
        pageBytes = 0;
      }
    }
    if (!parser.isEnded) throw notAList;
    if (page.length > 0) yield page;
  }
}
