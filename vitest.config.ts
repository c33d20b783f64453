import { defineConfig } from 'vitest/config';

const hasPostgres = Boolean(process.env.TEST_DATABASE_URL);
const hasS3 = hasPostgres && Boolean(process.env.TEST_S3_ENDPOINT);
if (!hasS3) {
  const [setting, untested] = hasPostgres
    ? ['TEST_S3_ENDPOINT', 'S3']
    : ['TEST_DATABASE_URL', 'PostgreSQL or S3'];
  console.warn(
    `\n!!! ${setting} is not set, so the server is NOT tested on ${untested}.` +
      '\n!!! `.ci/services npm test` starts both and tests on them too.\n'
  );
}

/** A server test runs on both engines, unless its name says otherwise: `wipe.sqlite.test.ts`. */
const serverProject = (engine: string, leftOut: string[]) => ({
  test: {
    name: engine,
    include: ['server/**/*.test.ts'],
    exclude: leftOut.map((kind) => `**/*.${kind}.test.ts`),
    env: { TEST_ENGINE: engine },
    testTimeout: 60_000,
    hookTimeout: 60_000,
    expect: { poll: { timeout: 20_000 } },
  },
});

export default defineConfig({
  test: {
    projects: [
      { test: { name: 'core', include: ['core/src/**/*.test.ts'], testTimeout: 30_000 } },
      serverProject('sqlite', ['postgres', 's3']),
      ...(hasPostgres ? [serverProject('postgres', hasS3 ? ['sqlite'] : ['sqlite', 's3'])] : []),
    ],
  },
});
