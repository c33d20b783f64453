import { spawnSync } from 'node:child_process';

import { ROOT } from './paths';

/** Runs one of the project's tools in the foreground, and ends this script if it fails. */
export function runTool(args: string[], cwd = ROOT, env: NodeJS.ProcessEnv = {}): void {
  const { status } = spawnSync('npx', ['--no', '--', ...args], {
    cwd,
    env: { ...process.env, ...env },
    stdio: 'inherit',
    shell: process.platform === 'win32',
  });
  if (status !== 0) process.exit(status ?? 1);
}
