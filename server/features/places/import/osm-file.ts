import { createReadStream } from 'node:fs';
import { stat } from 'node:fs/promises';
import { pipeline, type TransformCallback } from 'node:stream';

import { Refusal } from '@meal-decider/core/common/refusal';
import { OSMTransform } from 'osm-pbf-parser-node';

export type Tags = Record<string, string | undefined>;

export type OsmElement = { id: number; tags?: Tags } & (
  | { type: 'node'; lat: number; lon: number }
  | { type: 'way'; refs: number[] }
  | { type: 'relation'; members: { type: string; ref: number; role: string }[] }
);

// The format's own ceiling. A longer claim is damage, and waiting for it would fill the memory.
const MAX_BLOCK_BYTES = 32 * 1024 * 1024;

/** The parser throws from inside its stream, which would end the process. This one reports. */
class ReportingParser extends OSMTransform {
  declare needed: number;

  override _transform(chunk: Buffer, encoding: BufferEncoding, next: TransformCallback): void {
    try {
      if (this.needed > MAX_BLOCK_BYTES) throw new Error('A block is too long.');
      super._transform(chunk, encoding, next);
    } catch (error) {
      next(error as Error);
    }
  }

  override _flush(done: TransformCallback): void {
    try {
      super._flush(done);
    } catch (error) {
      done(error as Error);
    }
  }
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

  const bytes = createReadStream(path, { highWaterMark: 256 * 1024 });
  const parser = new ReportingParser({}, { highWaterMark: 1 });
  try {
    // Failures reach the loop, since the pipeline destroys the parser with them.
    for await (const block of pipeline(bytes, parser, () => undefined)) {
      onProgress(bytes.bytesRead / file.size);
      yield block as OsmElement[];
    }
  } catch (error) {
    const { syscall, code } = error as NodeJS.ErrnoException;
    throw unusableFile(
      path,
      syscall
        ? `cannot be read (${code}).`
        : 'is damaged, cut short or not an OpenStreetMap .osm.pbf file. Download it again.'
    );
  }
}
