import type { Feature } from '../../platform/feature';

export const social: Feature = { name: 'social' };
