import { spawn, spawnSync } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

const CLI = path.resolve(import.meta.dirname, '../../dist/server/cli.js');

/** The built server as a process of its own, on a free port and an empty data folder. */
export async function startBuiltServer(settings = {}, cli = CLI) {
  const dataDir = mkdtempSync(path.join(tmpdir(), 'meal-decider-'));
  const env = { PATH: process.env.PATH, DATA_DIR: dataDir, PORT: '0', ...settings };
  let child;

  async function start() {
    child = spawn(process.execPath, [cli, 'serve'], { env, stdio: ['ignore', 'pipe', 'inherit'] });
    const address = await new Promise<RegExpExecArray>((resolve, reject) => {
      child.once('exit', (code) => reject(new Error(`The server exited with ${code}`)));
      child.stdout.on('data', (output) => {
        const match = /http:\/\/[\w.]+:(\d+)/.exec(String(output));
        if (match) resolve(match);
      });
    });
    env.PORT = address[1];
    return address[0];
  }

  async function stop(signal = 'SIGTERM') {
    if (child.exitCode !== null || child.signalCode !== null) return;
    child.kill(signal);
    await once(child, 'exit');
  }

  return {
    url: await start(),
    dataDir,
    pid: () => child.pid,
    /** Starts it again after `stop`, on the same port and data. */
    start,
    stop,
    admin: (...args) => spawnSync(process.execPath, [cli, ...args], { env, encoding: 'utf8' }),
    async dispose() {
      await stop('SIGKILL');
      rmSync(dataDir, { recursive: true, force: true });
    },
  };
}
