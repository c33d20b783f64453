import { MAX_PHOTO_BYTES, thumbnailOf } from '@meal-decider/core/media/photo';
import fc from 'fast-check';
import sharp from 'sharp';
import { afterEach, describe, expect, test, vi } from 'vitest';

import { serverForFile } from '../../testing/fixtures';
import { sweepPhotos } from './files';
import { assertUsablePhotos, releasePhoto, storeCataloguePhoto } from './photos';
import { preparePhoto } from './prepare';
import { fetchPhoto, keysIn, plainPicture, sendPhoto, uploadPhoto } from './testing/pictures';

const server = await serverForFile();
const [ana, ben] = [await server.signUp(), await server.signUp()];
const { platform, db } = server;
const filesOf = async (id: string) =>
  (await keysIn(platform.files, 'photos')).filter((key) => key.includes(id));

afterEach(() => vi.restoreAllMocks());

describe('an upload', () => {
  test('is turned upright, resized and stripped of its metadata', async () => {
    const leftHalf = await plainPicture(1600, 1200).tint('blue').png().toBuffer();
    const sideways = await sharp({
      create: { width: 3200, height: 1200, channels: 3, background: 'white' },
    })
      .composite([{ input: leftHalf, left: 0, top: 0 }])
      .withMetadata({ orientation: 6 })
      .withExifMerge({ IFD0: { Artist: 'Ana Secret' }, IFD3: { GPSLatitude: '60/1 10/1 0/1' } })
      .jpeg()
      .toBuffer();
    expect(sideways.includes('Ana Secret')).toBe(true);

    const { url } = (await sendPhoto(ana, sideways)).body;
    const { body, headers } = await fetchPhoto(server, url);

    const { width, height, exif, xmp, icc, orientation } = await sharp(body).metadata();
    expect({ width, height }).toEqual({ width: 600, height: 1600 });
    expect([exif, xmp, icc, orientation].filter(Boolean)).toEqual([]);
    expect(body.includes('Ana Secret')).toBe(false);
    const pixels = await sharp(body).raw().toBuffer();
    expect(pixels[0]).toBeLessThan(200);
    expect(pixels.at(-3)).toBeGreaterThan(240);
    expect(headers.get('cache-control')).toBe('no-store');
    const thumbnail = await fetchPhoto(server, thumbnailOf(url));
    expect(await sharp(thumbnail.body).metadata()).toMatchObject({ width: 180, height: 480 });
  });

  test.each(['png', 'webp'] as const)('may be a %s, whatever it is called', async (format) => {
    const { body } = await sendPhoto(ana, await plainPicture()[format]().toBuffer(), 'notes.txt');
    expect((await sharp((await fetchPhoto(server, body.url)).body).metadata()).format).toBe('jpeg');
  });

  test.each([
    ['a GIF', () => plainPicture().gif().toBuffer(), 415, 'JPEG, PNG or WebP'],
    ['an SVG', async () => Buffer.from('<svg xmlns="http://www.w3.org/2000/svg"/>'), 415, 'JPEG'],
    ['an empty file', async () => Buffer.alloc(0), 415, 'JPEG'],
    ['over 15 MB', async () => Buffer.alloc(MAX_PHOTO_BYTES + 1, 0xff), 413, '15 MB'],
    ['over 50 megapixels', () => plainPicture(7100, 7100).png().toBuffer(), 413, '50 megapixels'],
    [
      'cut short',
      async () => (await plainPicture(900, 900).jpeg().toBuffer()).subarray(0, 2000),
      422,
      'damaged',
    ],
  ])('is refused when it is %s', async (_name, make, status, words) => {
    const answer = await sendPhoto(ben, await make());
    expect(answer.status).toBe(status);
    expect(answer.body.message).toContain(words);
    expect(await filesOf(ben.id)).toEqual([]);
  });

  test('needs a sign-in and a file', async () => {
    expect((await sendPhoto(server, await plainPicture().jpeg().toBuffer())).status).toBe(401);
    for (const body of [{ file: 'x' }, new FormData(), undefined]) {
      expect((await ana.post('/media', body)).body.code).toBe('photo_missing');
    }
  });

  test('with any bytes changed is either taken or refused', async () => {
    const whole = await plainPicture(40, 40).jpeg().toBuffer();
    const change = fc.tuple(fc.nat(whole.length - 1), fc.nat(255));
    const property = fc.asyncProperty(fc.array(change, { maxLength: 6 }), async (changes) => {
      const bytes = Buffer.from(whole);
      for (const [at, value] of changes) bytes[at] = value;
      const outcome = await preparePhoto(bytes).catch((error) => error);
      expect(outcome.full ? 200 : outcome.status).toBeOneOf([200, 413, 415, 422]);
    });
    await fc.assert(property, { seed: 5, numRuns: 60 });
  });

  test('leaves nothing behind when the file store fails half-way', async () => {
    const cleo = await server.signUp();
    const put = platform.files.put;
    vi.spyOn(platform.files, 'put')
      .mockImplementationOnce(put)
      .mockRejectedValue(new Error('full'));
    await expect(uploadPhoto(cleo)).rejects.toThrow('500');
    expect(await filesOf(cleo.id)).toEqual([]);
    expect(
      await db.selectFrom('photos').selectAll().where('owner_id', '=', cleo.id).execute()
    ).toEqual([]);
  });
});

test('a record may point only at its owner’s uploads or the catalogue’s', async () => {
  const own = await uploadPhoto(ana);
  const catalogue = await storeCataloguePhoto(platform, await plainPicture().png().toBuffer());
  await assertUsablePhotos(db, ana.id, [own, catalogue, own]);
  for (const url of [own, `https://example.org${catalogue}`, thumbnailOf(catalogue), '']) {
    await expect(assertUsablePhotos(db, ben.id, [catalogue, url])).rejects.toThrow('your uploads');
  }
});

test('a released photo is gone at once, and only its owner can release it', async () => {
  const dan = await server.signUp();
  const url = await uploadPhoto(dan);
  await releasePhoto(db, ben.id, url);
  expect((await fetchPhoto(server, url)).status).toBe(200);

  await releasePhoto(db, dan.id, url);
  expect((await fetchPhoto(server, url)).status).toBe(404);
  await sweepPhotos.run(platform, null);
  expect(await filesOf(dan.id)).toEqual([]);
});
