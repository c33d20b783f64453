import noto from '@iconify-json/noto/icons.json' with { type: 'json' };
import { PICTURES } from '@meal-decider/core/food/pictures';
import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';
import sharp from 'sharp';

import { GENERATED } from '../paths';
import { OWN_PICTURES } from './own-pictures';

const PIXELS = 192;

export async function drawFoodPictures(): Promise<void> {
  await mkdir(path.join(GENERATED, 'food'));
  await Promise.all(
    PICTURES.map((name) => {
      const svg = `<svg xmlns="http://www.w3.org/2000/svg" xmlns:xlink="http://www.w3.org/1999/xlink" width="${PIXELS}" height="${PIXELS}" viewBox="0 0 128 128">${name === 'fish' || name === 'skewers' ? OWN_PICTURES[name] : noto.icons[name].body}</svg>`;
      return sharp(Buffer.from(svg))
        .webp({ quality: 70, alphaQuality: 40, effort: 5 })
        .toFile(path.join(GENERATED, 'food', `${name}.webp`));
    })
  );
  const entries = PICTURES.map(
    (name) => `  '${name}': require('./food/${name}.webp') as number,\n`
  );
  await writeFile(
    path.join(GENERATED, 'pictures.ts'),
    `export const headerPattern = require('./header-pattern.png') as number;\n` +
      `export const foodPictures = {\n${entries.join('')}};\n`
  );
}
