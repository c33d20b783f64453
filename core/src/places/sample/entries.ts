import type { Diet } from '../../food/diets';

export interface SampleEntry {
  name: string;
  categories: string[];
  /** Kilometres east and north of the district's middle. */
  at: [number, number];
  address?: string;
  hours?: string;
  diets?: Diet[];
  lacksDiets?: Diet[];
  price?: number;
  tips?: [rating: number, text: string][];
}

const DINNER = 'Tu-Su 17:30-23:00';
const ALL_DAY = 'Mo-Su 11:00-22:00';
const SPLIT = 'Mo-Sa 12:00-15:00,18:00-22:30';
const LATE = 'Mo-Th 17:00-01:00; Fr-Sa 17:00-04:00';
const MORNING = 'Mo-Fr 07:00-17:00; Sa-Su 08:30-16:00';
const LUNCH = 'Mo-Fr 11:00-15:00';
const ALWAYS = '24/7';

/** Invented, tips included. A few lack details on purpose, as real map data does. */
// prettier-ignore
export const SAMPLE_ENTRIES: SampleEntry[] = [
  { name: 'Ember & Crust', categories: ['pizza', 'italian', 'restaurant'], at: [-1, 0.17], address: '42 Ladle Lane', hours: ALL_DAY, diets: ['vegetarian'], price: 2, tips: [[9, 'Blistered crust, and out of the oven in two minutes.'], [8, 'Go before seven or expect a queue.']] },
  { name: 'Slice Signal', categories: ['pizza', 'fast-food'], at: [-0.49, 0.39], address: '20 Quince Avenue', hours: LATE, diets: ['vegetarian'], price: 1, tips: [[7, 'Big slices long after everything else has shut.']] },
  { name: 'Nonna Pia’s Oven', categories: ['pizza', 'italian', 'restaurant'], at: [0.48, -1.65], address: '51 Fig Tree Walk', hours: DINNER, diets: ['vegetarian', 'gluten-free'], price: 2, tips: [[10, 'The gluten-free base is baked on its own stone.'], [9, 'They brought crayons before the menus.']] },
  { name: 'The Folded Corner', categories: ['pizza', 'kebab', 'fast-food'], at: [0.09, 0.92], address: '84 Pepper Row', hours: ALWAYS, price: 1, tips: [[6, 'Does the job at three in the morning.']] },
  { name: 'Dough Meridian', categories: ['pizza', 'restaurant'], at: [-3.35, -0.59], address: '7 Kettle Square', hours: SPLIT, diets: ['vegan', 'vegetarian'], price: 3, tips: [[8, 'Sourdough bases and a real vegan list.']] },
  { name: 'Two Basil Leaves', categories: ['pizza', 'restaurant'], at: [2.19, -1.4], address: '10 Larder Street' },
  { name: 'Paper Crane Sushi', categories: ['sushi', 'japanese', 'restaurant'], at: [0.98, 0.35], address: '69 Old Market Street', hours: SPLIT, diets: ['pescatarian'], price: 3, tips: [[9, 'Sit at the counter and let them choose.'], [9, 'The rice is still warm, as it should be.']] },
  { name: 'Tidepool Rolls', categories: ['sushi', 'fast-food'], at: [1.39, -0.1], address: '13 Millstone Road', hours: ALL_DAY, diets: ['vegetarian', 'pescatarian'], price: 2, tips: [[7, 'Boxes are half price in the last hour.']] },
  { name: 'Nine Seats', categories: ['sushi', 'japanese', 'restaurant'], at: [0.48, -0.76], address: '47 Ladle Lane', hours: DINNER, lacksDiets: ['vegan', 'vegetarian'], price: 4, tips: [[10, 'Book a month ahead. Worth it.']] },
  { name: 'Lantern Broth', categories: ['japanese', 'restaurant'], at: [0.03, -0.43], address: '75 Quince Avenue', hours: LATE, diets: ['vegan', 'vegetarian'], price: 2, tips: [[8, 'The sesame ramen is vegan and the best bowl here.']] },
  { name: 'Taquería Luna Roja', categories: ['mexican', 'fast-food'], at: [0.32, 1.54], address: '8 Fig Tree Walk', hours: ALL_DAY, diets: ['vegetarian', 'gluten-free'], price: 1, tips: [[9, 'Tortillas pressed to order. Three tacos is a meal.'], [8, 'The green salsa is the hot one.']] },
  { name: 'Agave Porch', categories: ['mexican', 'restaurant'], at: [0.83, -0.64], address: '65 Pepper Row', hours: DINNER, diets: ['vegan', 'vegetarian'], price: 2, tips: [[7, 'Loud, cheerful and good for a big table.']] },
  { name: 'Comal Cart', categories: ['mexican', 'fast-food'], at: [0.02, 1.89], hours: LUNCH, price: 1, tips: [[8, 'Sells out by two on Fridays.']] },
  { name: 'Cardamom Yard', categories: ['indian', 'restaurant'], at: [-0.72, -1.61], address: '28 Larder Street', hours: SPLIT, diets: ['vegan', 'vegetarian'], price: 2, tips: [[9, 'The black dal simmers overnight.'], [8, 'Medium really is medium.']] },
  { name: 'Tiffin Tram', categories: ['indian', 'fast-food'], at: [-0.15, 0.08], address: '5 Old Market Street', hours: LUNCH, diets: ['vegan', 'vegetarian'], price: 1, tips: [[8, 'One thali a day, with refills.']] },
  { name: 'The Copper Tandoor', categories: ['indian', 'restaurant'], at: [0.55, 0.36], address: '12 Millstone Road', hours: DINNER, diets: ['vegetarian'], price: 3, tips: [[7, 'Lovely lamb chops, slow service.']] },
  { name: 'Jade Steamer', categories: ['chinese', 'restaurant'], at: [0.23, 0.46], address: '56 Ladle Lane', hours: ALL_DAY, diets: ['vegetarian'], price: 2, tips: [[8, 'Order the soup dumplings twice.'], [9, 'Round tables that seat ten.']] },
  { name: 'Pepper Numb', categories: ['chinese', 'restaurant'], at: [-0.26, 0.84], address: '54 Quince Avenue', hours: DINNER, price: 2, tips: [[9, 'Properly fiery. Get the cucumber to cool off.']] },
  { name: 'Long Noodle Window', categories: ['chinese', 'fast-food'], at: [-1, -0.76], address: '9 Larder Street', hours: LATE, price: 1, tips: [[7, 'You can watch them pull the noodles.']] },
  { name: 'Lime Leaf Landing', categories: ['thai', 'restaurant'], at: [1.82, 0.08], address: '31 Old Market Street', hours: ALL_DAY, diets: ['vegan', 'vegetarian', 'gluten-free'], price: 2, tips: [[8, 'They will leave out the fish sauce if you ask.']] },
  { name: 'Mortar & Mango', categories: ['thai', 'restaurant'], at: [0.48, -0.13], address: '12 Millstone Road', hours: SPLIT, price: 2, tips: [[9, 'Papaya salad pounded at the door.'], [7, 'Small room, so go early.']] },
  { name: 'Star Anise Stop', categories: ['vietnamese', 'restaurant'], at: [0.79, 0.9], address: '71 Ladle Lane', hours: ALL_DAY, diets: ['dairy-free'], price: 1, tips: [[9, 'Clear, deep broth and a mountain of herbs.']] },
  { name: 'Bánh Mì Bicycle', categories: ['vietnamese', 'fast-food'], at: [0.67, 1.76], address: '55 Quince Avenue', hours: LUNCH, diets: ['vegetarian'], price: 1, tips: [[8, 'The tofu one beats the pork.']] },
  { name: 'Stone Bowl Social', categories: ['korean', 'restaurant'], at: [-0.95, -0.17], address: '8 Fig Tree Walk', hours: DINNER, diets: ['vegetarian'], price: 2, tips: [[8, 'Six side dishes arrive before you order.']] },
  { name: 'Charcoal Moon', categories: ['korean', 'restaurant'], at: [-0.52, -0.71], address: '73 Pepper Row', hours: LATE, lacksDiets: ['vegan', 'vegetarian'], price: 3, tips: [[9, 'Grill at the table. Leave your good coat at home.']] },
  { name: 'Griddle Theory', categories: ['burger', 'american', 'fast-food'], at: [-0.76, -0.47], address: '16 Kettle Square', hours: ALL_DAY, diets: ['vegetarian'], price: 2, tips: [[8, 'Thin patties with crisp edges.'], [7, 'The fries are only fine.']] },
  { name: 'Bun Voyager', categories: ['burger', 'fast-food'], at: [3.99, -1.85], address: '29 Larder Street', hours: ALWAYS, price: 1, tips: [[5, 'Quick, cheap and open. That is all.']] },
  { name: 'The Kind Patty', categories: ['burger', 'restaurant'], at: [0.11, -1.17], address: '81 Old Market Street', hours: ALL_DAY, diets: ['vegan', 'vegetarian'], price: 2, tips: [[9, 'All vegan, and nobody at our table minded.']] },
  { name: 'Hickory Siding', categories: ['american', 'restaurant'], at: [-2.54, -7.06], address: '81 Millstone Road', hours: DINNER, lacksDiets: ['vegan', 'vegetarian'], price: 3, tips: [[8, 'Brisket until it runs out.']] },
  { name: 'Night Owl Pancakes', categories: ['american', 'restaurant'], at: [1.17, 1.29], address: '75 Ladle Lane', hours: ALWAYS, diets: ['vegetarian'], price: 1, tips: [[7, 'Breakfast at any hour.']] },
  { name: 'Flour & Yolk', categories: ['italian', 'restaurant'], at: [1.16, -0.59], address: '8 Quince Avenue', hours: SPLIT, diets: ['vegetarian'], price: 3, tips: [[9, 'Five pastas, all rolled that morning.'], [10, 'We came back the next night.']] },
  { name: 'Osteria del Gufo Blu', categories: ['italian', 'restaurant'], at: [-0.3, -0.34], address: '74 Fig Tree Walk', hours: DINNER, price: 4, tips: [[8, 'A long, quiet dinner for a special day.']] },
  { name: 'Penne Lane Pantry', categories: ['italian', 'fast-food'], at: [-0.25, 1.71], address: '75 Pepper Row', hours: LUNCH, diets: ['vegetarian'], price: 1, tips: [[6, 'A filling lunch in ten minutes.']] },
  { name: 'Le Petit Héron', categories: ['french', 'restaurant'], at: [1.53, 0.74], address: '51 Kettle Square', hours: DINNER, lacksDiets: ['vegan'], price: 4, tips: [[9, 'The set menu is the way to go.']] },
  { name: 'Buckwheat Bell', categories: ['french', 'cafe'], at: [0.33, -0.53], address: '7 Larder Street', hours: MORNING, diets: ['vegetarian', 'gluten-free'], price: 2, tips: [[8, 'Savoury crêpes, naturally gluten-free.']] },
  { name: 'Thyme Terrace', categories: ['greek', 'restaurant'], at: [-1.43, 0.21], address: '29 Old Market Street', hours: ALL_DAY, diets: ['vegetarian', 'mediterranean'], price: 2, tips: [[8, 'Share six small plates and skip the mains.']] },
  { name: 'Pita Compass', categories: ['greek', 'kebab', 'fast-food'], at: [-0.15, -0.97], address: '6 Fig Tree Walk', hours: LATE, price: 1, tips: [[7, 'They tuck the chips inside.']] },
  { name: 'Saffron Tide', categories: ['spanish', 'seafood', 'restaurant'], at: [1.02, 0.04], address: '72 Pepper Row', hours: SPLIT, diets: ['pescatarian', 'mediterranean'], price: 3, tips: [[8, 'Paella takes forty minutes. Order it first.']] },
  { name: 'Little Plates Late', categories: ['spanish', 'restaurant'], at: [0.82, -1.49], address: '18 Kettle Square', hours: LATE, diets: ['vegetarian'], price: 2, tips: [[7, 'Standing room only after nine.']] },
  { name: 'Sumac Steps', categories: ['middle-eastern', 'restaurant'], at: [-1.67, -0.67], address: '38 Larder Street', hours: ALL_DAY, diets: ['vegan', 'vegetarian'], price: 2, tips: [[9, 'Warm hummus and bread straight from the dome.'], [9, 'Easy with vegans and meat eaters together.']] },
  { name: 'Falafel Orbit', categories: ['middle-eastern', 'fast-food'], at: [-0.95, 0.44], address: '54 Old Market Street', hours: ALL_DAY, diets: ['vegan', 'vegetarian'], price: 1, tips: [[8, 'Green inside and fried to order.']] },
  { name: 'Ferryman’s Grill', categories: ['turkish', 'kebab', 'restaurant'], at: [0.96, -0.4], address: '19 Millstone Road', hours: ALL_DAY, price: 2, tips: [[8, 'The mixed grill feeds three.']] },
  { name: 'Turning Spit', categories: ['kebab', 'fast-food'], at: [1.8, -0.33], address: '70 Ladle Lane', hours: LATE, lacksDiets: ['vegan'], price: 1, tips: [[6, 'Ask for extra pickles.']] },
  { name: 'Simit Sunrise', categories: ['turkish', 'cafe'], at: [-0.06, 0.54], address: '16 Quince Avenue', hours: MORNING, diets: ['vegetarian'], price: 1, tips: [[9, 'Breakfast covers the whole table.']] },
  { name: 'Clay Cone Kitchen', categories: ['moroccan', 'restaurant'], at: [-1.54, 0.94], address: '74 Fig Tree Walk', hours: DINNER, diets: ['vegetarian'], price: 2, tips: [[8, 'Chicken with preserved lemon, then mint tea.']] },
  { name: 'Teff Table', categories: ['ethiopian', 'restaurant'], at: [-0.7, -1.02], address: '40 Pepper Row', hours: DINNER, diets: ['vegan', 'vegetarian', 'gluten-free'], price: 2, tips: [[9, 'One huge platter and no cutlery. Children love it.']] },
  { name: 'Allspice Shack', categories: ['caribbean', 'fast-food'], at: [-0.78, 0.78], address: '72 Kettle Square', hours: ALL_DAY, price: 1, tips: [[8, 'Smoky jerk chicken with real heat.']] },
  { name: 'The Salted Oar', categories: ['seafood', 'restaurant'], at: [2.77, -0.85], address: '88 Larder Street', hours: SPLIT, diets: ['pescatarian'], lacksDiets: ['vegan'], price: 4, tips: [[9, 'Whatever is on the board, grilled whole.'], [8, 'Pricey, but very fresh.']] },
  { name: 'Vinegar & Paper', categories: ['british', 'seafood', 'fast-food'], at: [-0.33, 1.34], address: '24 Old Market Street', hours: ALL_DAY, diets: ['pescatarian'], price: 1, tips: [[7, 'One portion of chips is enough for two.']] },
  { name: 'The Crooked Ladle', categories: ['british', 'restaurant'], at: [-1.25, -0.53], address: '14 Millstone Road', hours: SPLIT, price: 2, tips: [[7, 'Good pies beside the fire.']] },
  { name: 'Pretzel Cellar', categories: ['german', 'restaurant'], at: [1.88, 1.33], address: '75 Ladle Lane', hours: DINNER, price: 2, tips: [[6, 'Huge portions on long benches.']] },
  { name: 'Birch & Brine', categories: ['nordic', 'restaurant'], at: [-3.87, 0.48], address: '74 Quince Avenue', hours: DINNER, diets: ['pescatarian'], price: 4, tips: [[9, 'Seven courses, most of them pickled or smoked.']] },
  { name: 'First Pour', categories: ['coffee', 'cafe'], at: [0.39, 0.86], address: '82 Fig Tree Walk', hours: MORNING, diets: ['vegan', 'vegetarian'], price: 1, tips: [[9, 'The best flat white in the district.'], [8, 'No laptops at weekends.']] },
  { name: 'Margin Notes', categories: ['coffee', 'cafe'], at: [0.09, -0.15], address: '25 Pepper Row', hours: MORNING, diets: ['vegetarian'], price: 2, tips: [[8, 'Quiet, with books to borrow.']] },
  { name: 'Crumb Almanac', categories: ['coffee', 'cafe'], at: [-1.76, 0], address: '48 Millstone Road', hours: MORNING, diets: ['vegetarian'], price: 2, tips: [[10, 'Cardamom buns come out at nine.']] },
  { name: 'Platform Nine Espresso', categories: ['coffee', 'cafe'], at: [0.76, 0.14], address: '13 Ladle Lane', hours: ALWAYS, price: 1, tips: [[6, 'Fast and strong.']] },
  { name: 'The Potting Shed Café', categories: ['coffee', 'cafe'], at: [-4.01, 3.31], address: '71 Quince Avenue' },
  { name: 'Root & Rind', categories: ['restaurant'], at: [-0.49, 0.11], address: '9 Fig Tree Walk', hours: LUNCH, diets: ['vegan', 'vegetarian', 'gluten-free'], price: 2, tips: [[8, 'Big salads that change every week.']] },
  { name: 'Corner Canteen', categories: ['restaurant'], at: [0.37, -1.05] },
  { name: 'Hilltop Orchard Inn', categories: ['italian', 'restaurant'], at: [-13.64, -3.14], address: '73 Kettle Square', hours: DINNER, diets: ['vegetarian'], price: 3, tips: [[9, 'Worth the drive for the view alone.']] },
];
