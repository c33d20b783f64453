import { createHash } from 'node:crypto';
import { mkdir, readFile, writeFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import path from 'node:path';
import subsetFont from 'subset-font';

import { fonts } from '../../app/src/theme/tokens';
import { GENERATED, PUBLIC } from '../paths';

// What is in no range is drawn in the system's font, as Arabic, Chinese and emoji always are.
const WESTERN = ['20-7E', 'A0-FF', '2010-2027', '2030-203A', '20AC', '2122', '2212'];
const OTHER_ALPHABETS = [
  ...['100-17F', '18F', '218-21B', '259'], // Central European, Turkish and Azerbaijani
  ...['1A0-1A1', '1AF-1B0', '1EA0-1EF9'], // Vietnamese
  ...['384-3CE'], // Greek
  ...['400-45F', '490-491'], // Cyrillic
  ...['20A3-20AB', '20B1-20BD', '2153-215E'], // Currencies and fractions
];

function charactersIn(ranges: string[]): string {
  return ranges
    .flatMap((range) => {
      const [first = 0, last = first] = range.split('-').map((hex) => parseInt(hex, 16));
      return Array.from({ length: last - first + 1 }, (_, nth) =>
        String.fromCodePoint(first + nth)
      );
    })
    .join('');
}

async function subset(family: string, ranges: string[], format: 'sfnt' | 'woff2'): Promise<Buffer> {
  const file = `@expo-google-fonts/roboto/${family.replace('Roboto_', '')}/${family}.ttf`;
  const whole = await readFile(createRequire(import.meta.url).resolve(file));
  // Phones and dense screens draw without hints, which are a fifth of each file.
  const options = { targetFormat: format, noHinting: true, keepFeatures: ['kern'] };
  return subsetFont(whole, charactersIn(ranges), options);
}

export async function cutPhoneFonts(): Promise<void> {
  for (const family of Object.values(fonts)) {
    const font = await subset(family, [...WESTERN, ...OTHER_ALPHABETS], 'sfnt');
    await writeFile(path.join(GENERATED, `${family}.ttf`), font);
  }
}

/** Gives the CSS with which a browser fetches each file only once a text needs it. */
export async function cutWebFonts(): Promise<string> {
  await mkdir(path.join(PUBLIC, 'fonts'), { recursive: true });
  let css = '';
  for (const family of Object.values(fonts)) {
    for (const ranges of [WESTERN, OTHER_ALPHABETS]) {
      const font = await subset(family, ranges, 'woff2');
      const url = `/fonts/${family}.${createHash('md5').update(font).digest('hex')}.woff2`;
      await writeFile(path.join(PUBLIC, url), font);
      const covered = ranges.map((range) => `U+${range}`).join();
      css += `@font-face{font-family:${family};src:url(${url});font-display:swap;unicode-range:${covered}}`;
    }
  }
  return css;
}
