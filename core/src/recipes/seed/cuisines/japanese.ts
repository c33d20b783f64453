import type { Cookbook } from '../cookbook';

export const JAPANESE: Cookbook = {
  'miso-ramen': {
    title: 'Miso ramen',
    minutes: 30,
    serves: 2,
    pictures: ['steaming-bowl', 'brown-mushroom', 'egg'],
    ingredients: [
      '160 g ramen noodles',
      '2 egg',
      '150 g shiitake mushrooms, sliced',
      '3 tsp sesame oil',
      '2 clove garlic, grated',
      '15 g ginger, grated',
      '800 ml vegetable stock',
      '3 tbsp white miso',
      '1 tbsp tahini',
      '80 g sweetcorn',
      '2 spring onion, sliced',
    ],
    steps: [
      'Boil the eggs for 7 minutes, cool them in cold water and peel.',
      'Brown the mushrooms in the sesame oil for 5 minutes. Add the garlic and ginger, then the stock and sweetcorn, and simmer for 8 minutes.',
      'Off the heat, whisk in the miso and tahini.',
      'Boil the noodles as the packet says and divide between bowls. Add the broth, halved eggs and spring onions.',
    ],
  },
  'teriyaki-salmon': {
    title: 'Teriyaki salmon',
    minutes: 35,
    serves: 2,
    pictures: ['bento-box', 'fish', 'broccoli'],
    ingredients: [
      '300 g salmon fillets',
      '150 g sushi rice',
      '200 g broccoli, in florets',
      '1 tbsp vegetable oil',
      '2 tbsp soy sauce',
      '3 tbsp mirin',
      '1 tsp sugar',
      '1 tbsp sesame seeds',
    ],
    steps: [
      'Rinse the rice. Bring it to the boil in 190 ml water, cover, cook on low for 12 minutes and rest for 10.',
      'Fry the salmon in the oil, skin down, for 4 minutes, then turn for 2. Wipe out the fat.',
      'Add the soy sauce, mirin and sugar. Baste for 2 minutes, until glossy and the salmon reaches 63°C.',
      'Steam the broccoli for 4 minutes. Serve everything sprinkled with sesame seeds.',
    ],
  },
};
