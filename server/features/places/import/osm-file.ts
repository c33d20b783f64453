import { open, stat, type FileHandle } from 'node:fs/promises';
import { inflateSync } from 'node:zlib';

import { Refusal } from '@meal-decider/core/common/refusal';
import { parse } from 'osm-pbf-parser-node';
import Pbf from 'pbf';

export type Tags = Record<string, string | undefined>;

export type OsmElement = { id: number; tags?: Tags } & (
  | { type: 'node'; lat: number; lon: number }
  | { type: 'way'; refs: number[] }
  | { type: 'relation'; members: { type: string; ref: number; role: string }[] }
);

// The format's own ceiling. A longer claim is damage, and reading it would fill the memory.
const MAX_BLOCK_BYTES = 32 * 1024 * 1024;

function headerOf(bytes: Buffer): { type?: string; length?: number } {
  return new Pbf(bytes).readFields((field, header: ReturnType<typeof headerOf> = {}, pbf) => {
    if (field === 1) header.type = pbf?.readString();
    if (field === 3) header.length = pbf?.readVarint();
  }, {});
}

function contentOf(blob: Buffer): Buffer {
  const { bytes, length } = new Pbf(blob).readFields(
    (field, content: { bytes?: Uint8Array; length?: number } = {}, pbf) => {
      if (!pbf) return;
      if (field === 1) content.bytes = pbf.readBytes();
      if (field === 2) content.length = pbf.readVarint();
      if (field === 3)
        content.bytes = inflateSync(pbf.readBytes(), { maxOutputLength: MAX_BLOCK_BYTES });
    },
    {}
  );
  if (!bytes || bytes.length !== (length ?? bytes.length))
    throw new Error('A block is unreadable.');
  return Buffer.from(bytes.buffer, bytes.byteOffset, bytes.length);
}

/** The parser's own stream takes compressed blocks only, so the frames are read here. */
async function* readContents(file: FileHandle, size: number): AsyncGenerator<[Buffer, number]> {
  let at = 0;
  async function next(length = -1): Promise<Buffer> {
    if (length < 0 || length > Math.min(MAX_BLOCK_BYTES, size - at)) throw new Error('Cut short.');
    at += length;
    return (await file.read(Buffer.alloc(length), 0, length, at - length)).buffer;
  }
  do {
    const { type, length } = headerOf(await next((await next(4)).readUInt32BE()));
    const content = contentOf(await next(length));
    if (type === 'OSMData') yield [content, at / size];
    else if (type !== 'OSMHeader') throw new Error('A block is of no known type.');
  } while (at < size);
}

export function unusableFile(path: string, why: string): Refusal {
  return new Refusal(422, 'unusable_file', `${path} ${why} No place was removed.`);
}

/** Streams a file block by block, and tells how much of it has been read, from 0 to 1. */
export async function* readBlocks(
  path: string,
  onProgress: (share: number) => void
): AsyncGenerator<OsmElement[]> {
  const file = await stat(path).catch(() => null);
  if (!file?.isFile()) throw unusableFile(path, 'is not a file that can be read.');

  let handle: FileHandle | undefined;
  try {
    handle = await open(path);
    for await (const [content, share] of readContents(handle, file.size)) {
      onProgress(share);
      yield parse(content, { withTags: true }) as OsmElement[];
    }
  } catch (error) {
    const { syscall, code } = error as NodeJS.ErrnoException;
    throw unusableFile(
      path,
      syscall
        ? `cannot be read (${code}).`
        : 'is damaged, cut short or not an OpenStreetMap .osm.pbf file. Download it again.'
    );
  } finally {
    await handle?.close();
  }
}
