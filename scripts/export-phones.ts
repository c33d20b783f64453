// Bundles the app for both phones, which catches imports that only the web accepts.
// With --for-tests it leaves the JavaScript as text, which Node can run.
import { statSync } from 'node:fs';
import path from 'node:path';

import { filesUnder } from './build/stale';
import { APP, EXPO_ENV, PHONE_BUNDLES, PHONE_SERVER } from './paths';
import { runTool } from './run';

const MAX_ANDROID_BYTES = 7_900_000;

const isForTests = process.argv.includes('--for-tests');
// Hermes's compiler ships for x86 only on Linux.
const hasBytecode = !isForTests && (process.platform !== 'linux' || process.arch === 'x64');
const folder = isForTests ? PHONE_BUNDLES : path.join(APP, 'dist');

for (const platform of ['android', 'ios']) {
  const output = ['--output-dir', path.join(folder, platform)];
  runTool(
    [
      'expo',
      'export',
      '--platform',
      platform,
      ...output,
      ...(hasBytecode ? [] : ['--no-bytecode']),
    ],
    APP,
    { ...EXPO_ENV, ...(isForTests && { EXPO_PUBLIC_API_URL: PHONE_SERVER }) }
  );
}

const bytes = filesUnder(path.join(folder, 'android')).reduce(
  (sum, file) => sum + statSync(file).size,
  0
);
console.log(`The Android export is ${(bytes / 1e6).toFixed(2)} MB.`);
if (bytes > MAX_ANDROID_BYTES) throw new Error('The Android export is over its limit of 7.9 MB.');
