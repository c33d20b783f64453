import type { Feature } from '../../platform/feature';

export const billing: Feature = { name: 'billing' };
