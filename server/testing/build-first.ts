import { runTool } from '../../scripts/run';

/** Tests run the command from its build, which must not be stale when Vitest is called directly. */
export default (): void => runTool(['tsx', 'scripts/build.ts', 'server']);
