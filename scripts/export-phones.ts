// Bundles the app for both phones, which catches imports that only the web accepts.
import { APP, EXPO_ENV } from './paths';
import { runTool } from './run';

// Hermes's compiler ships for x86 only on Linux.
const flags = process.platform === 'linux' && process.arch !== 'x64' ? ['--no-bytecode'] : [];

for (const platform of ['android', 'ios']) {
  runTool(
    ['expo', 'export', '--platform', platform, '--output-dir', `dist/${platform}`, ...flags],
    APP,
    EXPO_ENV
  );
}
