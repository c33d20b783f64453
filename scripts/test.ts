// Runs the tests: `test.ts [part…]`, all parts by default.
import { chromium } from '@playwright/test';
import { spawnSync } from 'node:child_process';
import { existsSync } from 'node:fs';

import { installedChromium } from './chromium';
import { APP } from './paths';
import { runTool } from './run';

const build = (...steps: string[]): void => runTool(['tsx', 'scripts/build.ts', ...steps]);
const vitest = (...projects: string[]): void =>
  runTool(['vitest', 'run', ...projects.map((name) => `--project=${name}`)]);
const isOnPath = (program: string): boolean => spawnSync('which', [program]).status === 0;

function warnUntested(what: string, why: string): void {
  console.warn(
    `\n!!! ${what} NOT tested: ${why}.\n!!! On Debian, \`.ci/services npm test\` tests it.\n`
  );
}

const PARTS: Record<string, () => void> = {
  rules: () => vitest('core'),
  server() {
    if (!process.env.TEST_DATABASE_URL)
      warnUntested('PostgreSQL is', 'TEST_DATABASE_URL is not set');
    if (!process.env.TEST_S3_ENDPOINT) warnUntested('S3 is', 'TEST_S3_ENDPOINT is not set');
    build();
    vitest('sqlite', ...(process.env.TEST_DATABASE_URL ? ['postgres'] : []));
  },
  components() {
    build('assets');
    runTool(['jest'], APP);
  },
  chromium() {
    if (!installedChromium && !existsSync(chromium.executablePath())) {
      runTool(['playwright', 'install', '--with-deps', 'chromium']);
    }
    build();
    runTool(['playwright', 'test']);
  },
  engines() {
    const missing = ['WebKitWebDriver', 'xvfb-run', 'geckodriver'].filter(
      (name) => !isOnPath(name)
    );
    if (missing.length > 0)
      return warnUntested('WebKit and Firefox are', `no ${missing.join(', ')}`);
    build();
    vitest('engines');
  },
  phones() {
    build('assets', 'server');
    runTool(['tsx', 'scripts/export-phones.ts', '--for-tests']);
    vitest('phones');
  },
};

const asked = process.argv.slice(2);
const parts = (asked.length > 0 ? asked : Object.keys(PARTS)).map((name) => {
  const part = PARTS[name];
  if (part) return part;
  console.error(`There is no part “${name}”. Choose from: ${Object.keys(PARTS).join(', ')}.`);
  return process.exit(2);
});
for (const part of parts) part();
