import type { FillRandom } from '@meal-decider/core/common/random';
import { getRandomValues } from 'expo-crypto';

export const fillSecurely: FillRandom = (target) => getRandomValues(target);
