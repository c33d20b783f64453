// Test files share a process, since loading the libraries again would take longer than most of
// them run. Each still gets the project's modules afresh, and leaves no mock or clock behind.
import { afterAll, vi } from 'vitest';

vi.resetModules();

afterAll(() => {
  vi.useRealTimers();
  vi.restoreAllMocks();
  vi.unstubAllEnvs();
});
