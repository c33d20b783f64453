import { existsSync } from 'node:fs';
import path from 'node:path';

const findOnPath = (...names: string[]): string | undefined =>
  (process.env.PATH ?? '')
    .split(path.delimiter)
    .flatMap((folder) => names.map((name) => path.join(folder, name)))
    .find(existsSync);

/** `CHROMIUM_PATH`, or a Chromium on the PATH. Without either, Playwright uses its own. */
const installedChromium =
  process.env.CHROMIUM_PATH ?? findOnPath('chromium', 'chromium-browser', 'google-chrome');

/** The headless shell builds no browser window for each test. */
export const chromiumForTests: string | undefined =
  process.env.CHROMIUM_PATH ?? findOnPath('chromium-headless-shell') ?? installedChromium;

export const LAUNCH_OPTIONS = {
  executablePath: installedChromium,
  args: ['--disable-gpu', '--disable-quic'],
};
