import type { Recipe } from '../recipe';
import { recipesOf } from './cookbook';
import { AMERICAN } from './cuisines/american';
import { BRITISH } from './cuisines/british';
import { BURGER } from './cuisines/burger';
import { CARIBBEAN } from './cuisines/caribbean';
import { CHINESE } from './cuisines/chinese';
import { COFFEE } from './cuisines/coffee';
import { ETHIOPIAN } from './cuisines/ethiopian';
import { FRENCH } from './cuisines/french';
import { GERMAN } from './cuisines/german';
import { GREEK } from './cuisines/greek';
import { INDIAN } from './cuisines/indian';
import { ITALIAN } from './cuisines/italian';
import { JAPANESE } from './cuisines/japanese';
import { KEBAB } from './cuisines/kebab';
import { KOREAN } from './cuisines/korean';
import { MEXICAN } from './cuisines/mexican';
import { MIDDLE_EASTERN } from './cuisines/middle-eastern';
import { MOROCCAN } from './cuisines/moroccan';
import { NORDIC } from './cuisines/nordic';
import { PIZZA } from './cuisines/pizza';
import { SEAFOOD } from './cuisines/seafood';
import { SPANISH } from './cuisines/spanish';
import { SUSHI } from './cuisines/sushi';
import { THAI } from './cuisines/thai';
import { TURKISH } from './cuisines/turkish';
import { VIETNAMESE } from './cuisines/vietnamese';

/** The bundled catalogue. It is large, so the app loads it with `import()`. */
export const SEED_RECIPES: Recipe[] = [
  ...recipesOf('american', AMERICAN),
  ...recipesOf('british', BRITISH),
  ...recipesOf('burger', BURGER),
  ...recipesOf('caribbean', CARIBBEAN),
  ...recipesOf('chinese', CHINESE),
  ...recipesOf('coffee', COFFEE),
  ...recipesOf('ethiopian', ETHIOPIAN),
  ...recipesOf('french', FRENCH),
  ...recipesOf('german', GERMAN),
  ...recipesOf('greek', GREEK),
  ...recipesOf('indian', INDIAN),
  ...recipesOf('italian', ITALIAN),
  ...recipesOf('japanese', JAPANESE),
  ...recipesOf('kebab', KEBAB),
  ...recipesOf('korean', KOREAN),
  ...recipesOf('mexican', MEXICAN),
  ...recipesOf('middle-eastern', MIDDLE_EASTERN),
  ...recipesOf('moroccan', MOROCCAN),
  ...recipesOf('nordic', NORDIC),
  ...recipesOf('pizza', PIZZA),
  ...recipesOf('seafood', SEAFOOD),
  ...recipesOf('spanish', SPANISH),
  ...recipesOf('sushi', SUSHI),
  ...recipesOf('thai', THAI),
  ...recipesOf('turkish', TURKISH),
  ...recipesOf('vietnamese', VIETNAMESE),
];
