import type { Feature } from '../../platform/feature';

export const recipes: Feature = { name: 'recipes' };
