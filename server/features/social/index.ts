import type { Feature } from '../../platform/feature';
import { migrations } from './tables';

export const social: Feature = { name: 'social', migrations };
