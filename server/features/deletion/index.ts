import type { Feature } from '../../platform/feature';

export const deletion: Feature = { name: 'deletion' };
