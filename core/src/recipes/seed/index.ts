import type { Recipe } from '../recipe';
import { recipesOf } from './cookbook';
import { INDIAN } from './cuisines/indian';
import { ITALIAN } from './cuisines/italian';
import { JAPANESE } from './cuisines/japanese';
import { MEXICAN } from './cuisines/mexican';

/** The bundled catalogue. It is large, so the app loads it with `import()`. */
export const SEED_RECIPES: Recipe[] = [
  ...recipesOf('indian', INDIAN),
  ...recipesOf('italian', ITALIAN),
  ...recipesOf('japanese', JAPANESE),
  ...recipesOf('mexican', MEXICAN),
];
