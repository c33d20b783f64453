import { defineConfig } from 'vitest/config';

const hasPostgres = Boolean(process.env.TEST_DATABASE_URL);
if (!hasPostgres) {
  console.warn(
    '\n!!! TEST_DATABASE_URL is not set, so the server is NOT tested on PostgreSQL or S3.' +
      '\n!!! `.ci/services npm test` starts both and tests on them too.\n'
  );
}

const serverProject = (engine: string) => ({
  test: {
    name: engine,
    include: ['server/**/*.test.ts'],
    // A file named *.sqlite.test.ts or *.postgres.test.ts runs on that engine alone.
    exclude: [`**/*.${engine === 'sqlite' ? 'postgres' : 'sqlite'}.test.ts`],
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
      serverProject('sqlite'),
      ...(hasPostgres ? [serverProject('postgres')] : []),
    ],
  },
});
