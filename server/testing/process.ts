import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { fileURLToPath } from 'node:url';

import { clientOf, signUpAt, type Details } from './client';

const ROOT = fileURLToPath(new URL('../..', import.meta.url));
export const FROM_BUILD = ['dist/server/cli.js'];

function launch(args: string[], env: Record<string, string>, entry: string[]) {
  // Only these are passed on, so that a developer's own DATABASE_URL or SMTP_URL is never used.
  const inherited = { PATH: process.env.PATH, TMPDIR: process.env.TMPDIR };
  const child = spawn(process.execPath, [...entry, ...args], {
    cwd: ROOT,
    env: { ...inherited, ...env },
  });
  let output = '';
  for (const stream of [child.stdout, child.stderr]) {
    stream.setEncoding('utf8').on('data', (text) => (output += text));
  }
  const exited = once(child, 'close').then(([code]) => code as number | null);
  return { child, exited, output: () => output };
}

/** Runs `meal-decider <args>` to its end. `env` is usually a storage's. */
export async function runCommand(args: string[], env: Record<string, string>, entry = FROM_BUILD) {
  const { exited, output } = launch(args, env, entry);
  return { code: await exited, output: output() };
}

/** `meal-decider serve` as a process of its own, on a free port. */
export async function spawnServer(env: Record<string, string>, entry = FROM_BUILD) {
  const { child, exited, output } = launch(['serve'], { PORT: '0', ...env }, entry);
  const url = await new Promise<string>((resolve, reject) => {
    child.stdout.on('data', function watch() {
      const address = /running at (\S+)\n/.exec(output())?.[1];
      if (!address) return;
      child.stdout.off('data', watch);
      resolve(address);
    });
    void exited.then(() => reject(new Error(`The server did not start:\n${output()}`)));
  });
  return {
    ...clientOf(url),
    ...{ url, output, exited, pid: child.pid! },
    as: (token: string) => clientOf(url, token),
    signUp: (details?: Details) => signUpAt(url, details),
    /** Resolves to the exit code. */
    stop(signal: NodeJS.Signals = 'SIGTERM') {
      child.kill(signal);
      return exited;
    },
  };
}
