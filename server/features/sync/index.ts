import type { Feature } from '../../platform/feature';

export const sync: Feature = { name: 'sync' };
