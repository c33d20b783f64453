// The server and Expo together, both reloading. Expo keeps the terminal for its QR code and keys.
import { spawn } from 'node:child_process';

import { APP, ROOT, WEB_ENV } from './paths';
import { runTool } from './run';

// A phone reaches the server over the local network, as it does Expo.
const server = spawn(
  process.execPath,
  ['--watch', '--import', 'tsx', 'server/cli.ts', 'serve', '--lan'],
  {
    cwd: ROOT,
    stdio: ['ignore', 'inherit', 'inherit'],
  }
);
process.on('exit', () => server.kill());
runTool(['expo', 'start'], APP, WEB_ENV);
