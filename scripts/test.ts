// Runs the tests: `test.ts [part…]`, all parts by default.
import { chromium } from '@playwright/test';
import concurrently from 'concurrently';
import { spawnSync } from 'node:child_process';
import { existsSync } from 'node:fs';

import { chromiumForTests } from './chromium';
import { APP } from './paths';
import { runTool } from './run';

interface Part {
  /** Steps of `build.ts`. */
  needs: string[];
  /** Gets the machine ready, and gives the command, or nothing if the part cannot run here. */
  prepare(): string | undefined;
  cwd?: string;
}

/** While one part waits on a page, a timer or its slowest test, the other has the cores. */
const PARTS_AT_ONCE = 2;

const untested: string[] = [];
const isOnPath = (program: string): boolean => spawnSync('which', [program]).status === 0;

// Longest first, so that the short ones fill the end.
const PARTS: Record<string, Part> = {
  chromium: {
    needs: ['server', 'web'],
    prepare() {
      if (!chromiumForTests && !existsSync(chromium.executablePath())) {
        runTool(['playwright', 'install', '--with-deps', 'chromium']);
      }
      return 'playwright test';
    },
  },
  server: {
    needs: ['assets', 'server'],
    prepare() {
      const hasPostgres = Boolean(process.env.TEST_DATABASE_URL);
      if (!hasPostgres) untested.push('PostgreSQL is NOT tested: no TEST_DATABASE_URL.');
      if (!process.env.TEST_S3_ENDPOINT) untested.push('S3 is NOT tested: no TEST_S3_ENDPOINT.');
      return `vitest run --project=sqlite ${hasPostgres ? '--project=postgres' : ''}`;
    },
  },
  components: { needs: ['assets'], prepare: () => 'jest', cwd: APP },
  phones: {
    needs: ['assets', 'server'],
    prepare: () => 'tsx scripts/export-phones.ts --for-tests && vitest run --project=phones',
  },
  engines: {
    needs: ['server', 'web'],
    prepare() {
      const missing = ['WebKitWebDriver', 'xvfb-run', 'geckodriver'].filter((it) => !isOnPath(it));
      if (missing.length === 0) return 'vitest run --project=engines';
      untested.push(`WebKit and Firefox are NOT tested: no ${missing.join(', ')}.`);
      return undefined;
    },
  },
  rules: { needs: [], prepare: () => 'vitest run --project=core' },
};

const asked = process.argv.slice(2);
const unknown = asked.find((name) => !Object.hasOwn(PARTS, name));
if (unknown !== undefined) {
  console.error(`There is no part “${unknown}”. Choose from: ${Object.keys(PARTS).join(', ')}.`);
  process.exit(2);
}

const parts = Object.entries(PARTS).filter(([name]) => asked.length === 0 || asked.includes(name));
const steps = parts.flatMap(([, { needs }]) => needs);
if (steps.length > 0) runTool(['tsx', 'scripts/build.ts', ...steps]);
const commands = parts.flatMap(([name, { prepare, cwd }]) => {
  const command = prepare();
  return command ? { name, command, cwd } : [];
});

if (commands.length > 0) {
  const { result } = concurrently(commands, { maxProcesses: PARTS_AT_ONCE, timings: true });
  await result.catch(() => (process.exitCode = 1));
}
for (const line of untested) console.warn(`!!! ${line}`);
if (untested.length > 0) console.warn('!!! On Debian, `.ci/services npm test` tests it all.');
