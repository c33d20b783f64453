import { build } from 'esbuild';
import path from 'node:path';
import sharp, { type PngOptions } from 'sharp';

import { colors } from '../../app/src/theme/tokens';
import { GENERATED, ROOT } from '../paths';

type IconNode = [tag: string, attributes: Record<string, string>][];

const PATTERN_ICONS = [
  'pizza',
  'coffee',
  'carrot',
  'egg-fried',
  'soup',
  'croissant',
  'fish',
  'drumstick',
  'salad',
  'sandwich',
  'cherry',
];

/** A lucide icon's strokes on its 24-unit grid, read without loading React Native. */
async function strokesOf(icon: string): Promise<string> {
  const { outputFiles } = await build({
    stdin: {
      contents: `export { __iconNode } from 'lucide-react-native/icons/${icon}'`,
      resolveDir: ROOT,
    },
    bundle: true,
    write: false,
    format: 'esm',
    plugins: [
      {
        name: 'shapes-only',
        setup: (bundler) =>
          bundler.onLoad({ filter: /createLucideIcon/ }, () => ({
            contents: 'export default () => {}',
          })),
      },
    ],
  });
  const source = encodeURIComponent(outputFiles[0]?.text ?? '');
  const { __iconNode: shapes } = (await import(`data:text/javascript,${source}`)) as {
    __iconNode: IconNode;
  };
  return shapes
    .map(([tag, attributes]) => {
      const pairs = Object.entries(attributes).map(([name, value]) => `${name}="${value}"`);
      return `<${tag} ${pairs.join(' ')}/>`;
    })
    .join('');
}

const stroked = (color: string, width: number, body: string): string =>
  `<g fill="none" stroke="${color}" stroke-width="${width}" stroke-linecap="round" stroke-linejoin="round">${body}</g>`;

async function savePng(
  name: string,
  width: number,
  height: number,
  body: string,
  options: PngOptions = {}
): Promise<void> {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}">${body}</svg>`;
  await sharp(Buffer.from(svg))
    .png({ palette: true, ...options })
    .toFile(path.join(GENERATED, name));
}

async function drawHeaderPattern(): Promise<void> {
  const icons = await Promise.all(PATTERN_ICONS.map(strokesOf));
  const columns = 10;
  const cells = Array.from({ length: columns * 5 }, (_, cell) => {
    const row = Math.floor(cell / columns);
    const x = (cell % columns) * 108 + (row % 2) * 54 - 40;
    const tilt = ((cell * 37) % 60) - 30;
    const icon = icons[(cell + row * 5) % icons.length] ?? '';
    return `<g transform="translate(${x} ${row * 100 - 8}) scale(2.4) rotate(${tilt} 12 12)">${icon}</g>`;
  });
  await savePng(
    'header-pattern.png',
    960,
    480,
    `<g opacity="0.11">${stroked(colors.surface, 1.5, cells.join(''))}</g>`,
    { colours: 4, dither: 0 }
  );
}

/** The app's mark, a wheel with a knife and fork at its hub, drawn around the origin. */
async function wheelMark(): Promise<string> {
  const fills = [colors.accent, colors.surface, colors.primary, colors.primaryTint];
  const wedges = Array.from({ length: 8 }, (_, slice) => {
    const fill = fills[slice % fills.length] ?? colors.surface;
    return `<path d="M0 0L-114.8 -277.2A300 300 0 0 1 114.8 -277.2Z" fill="${fill}" transform="rotate(${slice * 45})"/>`;
  });
  return `<circle r="345" fill="${colors.ink}"/>${wedges.join('')}
    <circle r="118" fill="${colors.surface}" stroke="${colors.ink}" stroke-width="22"/>
    <g transform="scale(5.4) translate(-12 -12)">${stroked(colors.primary, 2.2, await strokesOf('utensils'))}</g>
    <path d="M-58 -392H58L0 -250Z" fill="${colors.surface}" stroke="${colors.ink}" stroke-width="18" stroke-linejoin="round"/>`;
}

export async function drawBrand(): Promise<void> {
  const mark = await wheelMark();
  const ground = `<rect width="1024" height="1024" fill="${colors.primary}"/>`;
  await Promise.all([
    drawHeaderPattern(),
    savePng(
      'icon.png',
      1024,
      1024,
      `${ground}<g transform="translate(512 530) scale(1.1)">${mark}</g>`
    ),
    // Android shows only the outline of a notification's icon.
    savePng(
      'notice.png',
      96,
      96,
      `<g transform="scale(4)">${stroked(colors.surface, 2.2, await strokesOf('utensils'))}</g>`
    ),
    // Android may crop an adaptive icon to its middle 61%.
    savePng('mark.png', 1024, 1024, `<g transform="translate(512 512) scale(0.76)">${mark}</g>`),
  ]);
}
