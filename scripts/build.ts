// Builds what is stale: `build.ts [--quick] [assets] [cities] [server] [web]`, all by default.
import path from 'node:path';
import { parseArgs } from 'node:util';

import { buildCityFile } from '../server/features/places/geocode/city-file';
import { drawBrand } from './build/brand';
import { cutPhoneFonts } from './build/fonts';
import { bundleInvitationPage } from './build/invitation-page';
import { writePage } from './build/page';
import { drawFoodPictures } from './build/pictures';
import { bundleServer } from './build/server';
import { makeSounds } from './build/sounds';
import { buildIfStale, type BuildStep } from './build/stale';
import { exportWeb, WEB } from './build/web';
import { bundleZod } from './build/zod';
import { DIST, GENERATED } from './paths';

const { values, positionals } = parseArgs({
  options: { quick: { type: 'boolean', default: false } },
  allowPositionals: true,
});

const TOOLING = ['package-lock.json', 'scripts/build'];
const APP_FILES = [
  'App.tsx',
  'index.ts',
  'app.config.ts',
  'global.css',
  'babel.config.js',
  'metro.config.js',
  'tailwind.config.js',
  'src',
];

const steps: Record<string, BuildStep> = {
  assets: {
    inputs: [
      ...TOOLING,
      'core/src/z.ts',
      'core/src/food/pictures.ts',
      'app/src/theme/tokens.ts',
      'app/src/localization/en/shell.ts',
    ],
    output: GENERATED,
    run: async () => {
      await Promise.all([
        bundleZod(),
        drawFoodPictures(),
        drawBrand(),
        makeSounds(),
        cutPhoneFonts(),
      ]);
      await writePage();
    },
  },
  cities: {
    inputs: ['package-lock.json', 'core/src/common/text.ts', 'server/features/places/geocode'],
    output: path.join(DIST, 'cities'),
    run: buildCityFile,
  },
  server: {
    inputs: [...TOOLING, 'core/src', 'server'],
    output: path.join(DIST, 'server'),
    run: bundleServer,
  },
  web: {
    inputs: [...TOOLING, 'core/src', ...APP_FILES.map((name) => `app/${name}`)],
    output: WEB,
    variant: values.quick ? 'quick' : 'release',
    run: async () => {
      await exportWeb(values.quick);
      await bundleInvitationPage(WEB);
    },
  },
};

const NEEDS: Record<string, string> = { web: 'assets', server: 'cities' };
const wanted = positionals.flatMap((name) => [name, NEEDS[name] ?? name]);
for (const [name, step] of Object.entries(steps)) {
  if (wanted.length === 0 || wanted.includes(name)) await buildIfStale(name, step);
}
