import { defineConfig } from 'vitest/config';

const hasPostgres = Boolean(process.env.TEST_DATABASE_URL);
const hasS3 = hasPostgres && Boolean(process.env.TEST_S3_ENDPOINT);

const SHARED_PROCESS = { isolate: false, setupFiles: ['server/testing/each-file.ts'] };

/** A server test runs on both engines, unless its name says otherwise: `wipe.sqlite.test.ts`. */
const serverProject = (engine: string, leftOut: string[]) => ({
  test: {
    ...SHARED_PROCESS,
    name: engine,
    globalSetup: ['server/testing/build-first.ts'],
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
      {
        test: {
          ...SHARED_PROCESS,
          name: 'core',
          include: ['core/src/**/*.test.ts'],
          testTimeout: 30_000,
        },
      },
      serverProject('sqlite', ['postgres', 's3']),
      ...(hasPostgres ? [serverProject('postgres', hasS3 ? ['sqlite'] : ['sqlite', 's3'])] : []),
      ...['phones', 'engines'].map((name) => ({
        test: { name, include: [`e2e/${name}/*.test.ts`], testTimeout: 240_000 },
      })),
    ],
  },
});
