import { chromium } from '@playwright/test';
import { existsSync } from 'node:fs';

import { installedChromium } from './chromium';
import { APP } from './paths';
import { runTool } from './run';

if (!installedChromium && !existsSync(chromium.executablePath())) {
  runTool(['playwright', 'install', '--with-deps', 'chromium']);
}
runTool(['vitest', 'run']);
runTool(['jest'], APP);
runTool(['playwright', 'test']);
