import type { Aisle } from '../recipe';
import type { Trait } from './row';

/** Names that people type and the table lacks: general words, American ones, household goods. */
export const EVERYDAY_NAMES: [aisle: Aisle, traits: Trait[], names: string][] = [
  ['meat', ['meat'], 'chicken, chicken thigh, chicken leg, drumstick, turkey, duck'],
  ['meat', ['meat', 'redMeat'], 'beef, pork, lamb, veal, steak, salami, prosciutto, pepperoni'],
  ['meat', ['meat'], 'meat, mince, sausage'],
  ['meat', ['fish'], 'fish, salmon, cod, haddock, tuna, trout, prawn, shrimp, crab, scallop'],
  ['dairy', ['dairy'], 'cheese, yoghurt, yogurt, greek yogurt, brie, kefir'],
  ['dairy', ['dairy'], 'cheddar cheese, feta cheese, mozzarella cheese, goat cheese'],
  ['dairy', ['dairy', 'rennet'], 'parmesan cheese, parmigiano reggiano, gorgonzola, manchego'],
  ['dairy', ['dairy', 'richFat'], 'cream, heavy cream, whipping cream, single cream, sour cream'],
  ['dairy', ['egg'], 'egg yolk, egg white'],
  ['dairy', [], 'margarine, almond milk, soy milk, soya milk, hummus'],
  ['produce', [], 'cilantro, eggplant, zucchini, scallion, green onion, arugula, bell pepper'],
  ['produce', [], 'celery, fennel, chilli, chili, jalapeño, beet, squash, pumpkin, salad, herb'],
  ['produce', [], 'pear, grape, peach, plum, melon, berry, cherry, kiwi, parsnip, fruit'],
  ['bakery', ['gluten', 'starch'], 'bun, loaf, croissant, naan, pita, sourdough'],
  ['bakery', ['starch'], 'tortilla, wrap'],
  ['pantry', ['gluten', 'starch'], 'flour, all-purpose flour, penne, linguine, tagliatelle'],
  ['pantry', ['starch'], 'rice, noodle, oat, lentil, chickpea, cornstarch, polenta, cereal'],
  ['pantry', ['sugar'], 'jam, syrup, biscuit, cookie'],
  ['pantry', ['fish'], 'anchovy, sardine'],
  ['pantry', ['meat'], 'chicken broth, beef broth, lard, gelatine, gelatin'],
  ['pantry', [], 'oil, vinegar, stock, broth, sauce, paste, powder, spice, pepper, seed, nut'],
  ['pantry', [], 'bean, mustard, yeast, baking soda, coffee, tea, chocolate, cracker, crisps'],
  ['frozen', [], 'ice cream, ice, sorbet, fish finger'],
  ['other', [], 'wine, beer, soap, foil, paper, bag, detergent, shampoo, toothpaste'],
];
