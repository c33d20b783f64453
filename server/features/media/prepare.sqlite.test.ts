import sharp, { type Sharp } from 'sharp';
import { expect, onTestFinished, test, vi } from 'vitest';

import { MEGABYTE } from '../../platform/disk-space';
import { gate } from '../../testing/gate';
import { preparePhoto } from './prepare';
import { plainPicture } from './testing/pictures';

test('large pictures are decoded one at a time, while ordinary ones pass and a flood is refused', async () => {
  const png = await plainPicture(2100, 2000).png({ progressive: true }).toBuffer();
  const large = Buffer.concat([png, Buffer.alloc(14 * MEGABYTE)]);
  const ordinary = await plainPicture().jpeg().toBuffer();
  const held = gate();
  let decoding = 0;
  const { toBuffer } = sharp.prototype;
  const spy = vi.spyOn(sharp.prototype, 'toBuffer').mockImplementation(async function (
    this: Sharp
  ) {
    if ((await this.metadata()).format === 'png') {
      decoding += 1;
      await held.pass();
    }
    return toBuffer.call(this);
  });
  onTestFinished(() => spy.mockRestore());

  const uploads = Array.from({ length: 6 }, () => preparePhoto(large));
  await expect(Promise.race(uploads)).rejects.toMatchObject({ status: 503 });
  await held.reached;
  expect(await sharp((await preparePhoto(ordinary)).full).metadata()).toMatchObject({ width: 8 });
  expect(decoding).toBe(1);

  held.open();
  const outcomes = await Promise.allSettled(uploads);
  expect(outcomes.filter(({ status }) => status === 'fulfilled')).toHaveLength(5);
});
