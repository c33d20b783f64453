import { Refusal } from '@meal-decider/core/common/refusal';
import { MAX_PHOTO_MEGAPIXELS, PHOTO_SIDE, THUMBNAIL_SIDE } from '@meal-decider/core/media/photo';
import { Semaphore } from 'async-mutex';
import type { Metadata, Sharp } from 'sharp';

import { MEGABYTE } from '../../platform/disk-space';
import { unavailable } from '../../platform/http/errors';

export interface PreparedPhoto {
  full: Buffer;
  thumbnail: Buffer;
}

/** The first bytes of JPEG, PNG and WebP. No other decoder ever sees an upload. */
const SIGNATURES = /^(ffd8ff|89504e470d0a1a0a|52494646.{8}57454250)/;

// A large picture may have to be decoded whole, at up to 8 bytes a pixel, so those go one at a time,
// in a queue that ordinary photos do not wait in. Together they leave one of Node's four pool
// threads to files, compression and passwords.
const LARGE_FROM_PIXELS = 4e6;
const largeQueue = new Semaphore(1);
const ordinaryQueue = new Semaphore(2);

/** Each queue's waiting uploads are held in memory, so past this much it refuses more. */
const MAX_QUEUED_BYTES = 64 * MEGABYTE;
const queuedBytes = new Map<Semaphore, number>();

async function inTurn<T>(queue: Semaphore, bytes: number, work: () => Promise<T>): Promise<T> {
  const queued = (): number => queuedBytes.get(queue) ?? 0;
  if (queued() >= MAX_QUEUED_BYTES) throw unavailable();
  queuedBytes.set(queue, queued() + bytes);
  return queue.runExclusive(work).finally(() => queuedBytes.set(queue, queued() - bytes));
}

const shrink = (image: Sharp, side: number, optimiseCoding = true): Promise<Buffer> =>
  image
    .resize(side, side, { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: 'white' })
    .jpeg({ quality: 82, optimiseCoding })
    .toBuffer();

function refuseDamaged(): never {
  throw new Refusal(422, 'photo_damaged', 'That photo is damaged or incomplete. Try another.');
}

/** Whether it is as `shrink` leaves a photo: a small, bare JPEG, with nothing after its end. */
function isPrepared(bytes: Buffer, { width, height, exif, xmp, iptc, icc }: Metadata): boolean {
  const ends = bytes.toString('hex', 0, 4) + bytes.toString('hex', bytes.length - 2);
  const isSmall = Math.max(width, height) <= PHOTO_SIDE && bytes.length <= 2 * MEGABYTE;
  return ends === 'ffd8ffdbffd9' && isSmall && !(exif ?? xmp ?? iptc ?? icc);
}

/**
 * Upright, resized JPEGs that carry none of the original's metadata. One from an export has been
 * through this already, and encoding it again would only blur it.
 */
export async function preparePhoto(
  bytes: Buffer,
  { fromExport = false } = {}
): Promise<PreparedPhoto> {
  if (!SIGNATURES.test(bytes.toString('hex', 0, 12))) {
    throw new Refusal(415, 'photo_format', 'Choose a JPEG, PNG or WebP photo.');
  }
  // Loaded on first use, since it would slow every start.
  const { default: sharp } = await import('sharp');
  // Its cache would keep people's pixels in memory, and no photo is ever decoded twice.
  sharp.cache(false);
  sharp.concurrency(1);
  // Cameras often write JPEGs that draw warnings and yet show perfectly.
  const reading = { failOn: 'error', limitInputPixels: false } as const;
  const metadata = await sharp(bytes, reading).metadata().catch(refuseDamaged);
  const { width, height, format, isProgressive } = metadata;
  if (width * height > MAX_PHOTO_MEGAPIXELS * 1e6) {
    const message = `Choose a photo of at most ${MAX_PHOTO_MEGAPIXELS} megapixels.`;
    throw new Refusal(413, 'photo_too_large', message);
  }
  // A camera's plain JPEG is shrunk while it is read, and so needs little memory at any size.
  const isLarge = width * height > LARGE_FROM_PIXELS && (format !== 'jpeg' || isProgressive);
  return inTurn(isLarge ? largeQueue : ordinaryQueue, bytes.length, async () => {
    // An interlaced PNG is in memory whole. Line buffers and a second encoding pass would add to it.
    const isWhole = format === 'png' && isProgressive;
    const original = sharp(bytes, { ...reading, sequentialRead: !isWhole });
    if (fromExport && isPrepared(bytes, metadata)) {
      return {
        full: bytes,
        thumbnail: await shrink(original, THUMBNAIL_SIDE).catch(refuseDamaged),
      };
    }
    const full = await shrink(original.autoOrient(), PHOTO_SIDE, !isWhole).catch(refuseDamaged);
    return { full, thumbnail: await shrink(sharp(full), THUMBNAIL_SIDE) };
  });
}
