import { Refusal } from '@meal-decider/core/common/refusal';
import { MAX_PHOTO_MEGAPIXELS, PHOTO_SIDE, THUMBNAIL_SIDE } from '@meal-decider/core/media/photo';
import type { Sharp } from 'sharp';

export interface PreparedPhoto {
  full: Buffer;
  thumbnail: Buffer;
}

/** The first bytes of JPEG, PNG and WebP. No other decoder ever sees an upload. */
const SIGNATURES = /^(ffd8ff|89504e470d0a1a0a|52494646.{8}57454250)/;

const shrink = (image: Sharp, side: number): Promise<Buffer> =>
  image
    .resize(side, side, { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: 'white' })
    .jpeg({ quality: 82 })
    .toBuffer();

function refuseDamaged(): never {
  throw new Refusal(422, 'photo_damaged', 'That photo is damaged or incomplete. Try another.');
}

/** Upright, resized JPEGs that carry none of the original's metadata. */
export async function preparePhoto(bytes: Buffer): Promise<PreparedPhoto> {
  if (!SIGNATURES.test(bytes.toString('hex', 0, 12))) {
    throw new Refusal(415, 'photo_format', 'Choose a JPEG, PNG or WebP photo.');
  }
  // Loaded on first use, since it would slow every start.
  const { default: sharp } = await import('sharp');
  // Its cache would keep people's pixels in memory, and no photo is ever decoded twice.
  sharp.cache(false);
  // Cameras often write JPEGs that draw warnings and yet show perfectly.
  const original = sharp(bytes, { failOn: 'error', limitInputPixels: false });
  const { width, height } = await original.metadata().catch(refuseDamaged);
  if (width * height > MAX_PHOTO_MEGAPIXELS * 1e6) {
    const message = `Choose a photo of at most ${MAX_PHOTO_MEGAPIXELS} megapixels.`;
    throw new Refusal(413, 'photo_too_large', message);
  }
  const full = await shrink(original.autoOrient(), PHOTO_SIDE).catch(refuseDamaged);
  return { full, thumbnail: await shrink(sharp(full), THUMBNAIL_SIDE) };
}
