import type { Picture } from '../food/pictures';

/** For each picture, the words that call for it: folded, singular, and joined by "-" in a phrase. */
export type PictureWords = Partial<Record<Picture, string>>;

export const DISH_WORDS: PictureWords = {
  bagel: 'bagel',
  'baguette-bread': 'baguette banh-mi bruschetta pan-con-tomate',
  'beer-mug': 'beer pub biergarten',
  'bento-box': 'bento teriyaki katsu leftover',
  'bowl-with-spoon':
    'porridge oat oatmeal cereal granola muesli congee yogurt yoghurt gazpacho harira ' +
    'shiro skyr avgolemono',
  bread: 'toast',
  'bubble-tea': 'boba bubble-tea smoothie',
  burrito: 'burrito wrap enchilada fajita summer-roll spring-roll',
  'cooked-rice':
    'risotto biryani pilaf pilau fried-rice bibimbap donburi nasi kedgeree oyakodon mujaddara',
  cookie: 'cookie biscuit',
  cooking:
    'omelette omelet frittata shakshuka breakfast brunch fry-up scramble huevos menemen ' +
    'kuku tortilla-espanola cilbir',
  croissant: 'croissant pastry pastries bakery',
  'curry-rice':
    'curry curries dal dhal daal masala korma tikka vindaloo rendang saag rajma keema aloo channa',
  'cut-of-meat': 'steak steakhouse schnitzel chop',
  doughnut: 'doughnut donut',
  dumpling: 'dumpling gyoza dim-sum pierogi momo wonton bao empanada samosa',
  falafel: 'falafel meatball kofta albondigas',
  fish: 'fish-and-chips',
  flatbread: 'flatbread naan roti dosa injera hummus lahmacun',
  fondue: 'fondue raclette',
  'french-fries': 'fries fast-food',
  'fried-shrimp': 'tempura',
  'green-salad': 'salad slaw poke tabbouleh salade panzanella kisir',
  hamburger: 'burger hamburger cheeseburger',
  'hot-beverage': 'coffee cafe espresso latte',
  'hot-dog': 'hot-dog hotdog bratwurst currywurst',
  'ice-cream': 'ice-cream gelato dessert',
  'meat-on-bone': 'barbecue bbq rib',
  skewers: 'skewer satay yakitori',
  pancakes: 'pancake crepe french-toast okonomiyaki fritter',
  pie: 'pie quiche tart spanakopita',
  pizza: 'pizza pizzeria calzone',
  'pot-of-food':
    'stew soup casserole chowder goulash tagine hotpot hot-pot gumbo con-carne minestrone ' +
    'wat coq-au-vin ropa-vieja',
  'rice-ball': 'onigiri',
  sandwich: 'sandwich toastie panini deli croque',
  'shallow-pan-of-food': 'paella tapas stir-fry jambalaya traybake chilaquiles galbi kasespatzle',
  shortcake: 'cake cheesecake tiramisu',
  spaghetti:
    'pasta spaghetti lasagne lasagna carbonara bolognese penne linguine tagliatelle macaroni ' +
    'mac-and-cheese gnocchi ravioli',
  'steaming-bowl': 'ramen noodle pho udon soba laksa pad-thai chow-mein japchae bun-cha',
  'stuffed-flatbread': 'kebab doner shawarma gyro pita pitta souvlaki',
  sushi: 'sushi sashimi maki',
  taco: 'taco taqueria nacho quesadilla',
  'takeout-box': 'takeaway takeout delivery',
  tamale: 'tamale',
  'teacup-without-handle': 'tea matcha',
  waffle: 'waffle',
};

export const CUISINE_WORDS: PictureWords = {
  bacon: 'british english',
  'baguette-bread': 'french',
  'bento-box': 'japanese',
  'cooked-rice': 'korean',
  'curry-rice': 'indian nepalese pakistani',
  falafel: 'middle-eastern lebanese',
  fish: 'nordic',
  flatbread: 'ethiopian',
  'hot-dog': 'american',
  'hot-pepper': 'thai',
  skewers: 'turkish',
  olive: 'greek mediterranean',
  pineapple: 'caribbean jamaican',
  'pot-of-food': 'moroccan',
  pretzel: 'german',
  'shallow-pan-of-food': 'spanish',
  shrimp: 'seafood',
  spaghetti: 'italian',
  'steaming-bowl': 'vietnamese asian',

  taco: 'mexican tex-mex',
  'takeout-box': 'chinese',
};

export const INGREDIENT_WORDS: PictureWords = {
  avocado: 'avocado guacamole',
  bacon: 'bacon ham',
  banana: 'banana',
  beans: 'bean chili chilli lentil chickpea',
  'bell-pepper': 'pepper',
  blueberries: 'blueberry blueberries',
  bread: 'bread',
  broccoli: 'broccoli cauliflower veggie vegetable',
  'brown-mushroom': 'mushroom',
  carrot: 'carrot',
  'cheese-wedge': 'cheese halloumi paneer',
  'cooked-rice': 'rice',
  crab: 'crab lobster',
  'cut-of-meat': 'beef pork lamb meat',
  'ear-of-corn': 'corn',
  egg: 'egg',
  eggplant: 'eggplant aubergine moussaka ratatouille zaalouk bayildi',
  fish: 'fish salmon cod tuna trout haddock mackerel bass',
  'french-fries': 'chip',
  'hot-dog': 'sausage',
  'leafy-green': 'spinach kale cabbage vegan vegetarian',
  oyster: 'oyster mussel clam moules',
  'pea-pod': 'tofu pea',
  potato: 'potato mash',
  'poultry-leg': 'chicken turkey duck wing',
  'red-apple': 'apple fruit',
  'roasted-sweet-potato': 'sweet-potato',
  shrimp: 'shrimp prawn',
  strawberry: 'strawberry strawberries',
  tomato: 'tomato',
};

/** Emoji, Japanese and Arabic for the commonest dishes. These are found anywhere in a label. */
export const DISH_SIGNS: PictureWords = {
  burrito: '🌯',
  'cooked-rice': '🍚 丼 チャーハン كبسة برياني',
  'curry-rice': '🍛 カレー',
  'cut-of-meat': '🥩 焼肉 ステーキ',
  dumpling: '🥟 餃子',
  falafel: '🧆 فلافل',
  'green-salad': '🥗 サラダ سلطة',
  hamburger: '🍔 バーガー برجر برغر',
  pizza: '🍕 ピザ بيتزا',
  'pot-of-food': '🍲 鍋 شوربة',
  sandwich: '🥪',
  spaghetti: '🍝 パスタ',
  'steaming-bowl': '🍜 ラーメン うどん そば',
  'stuffed-flatbread': '🥙 شاورما كباب',
  sushi: '🍣 寿司 すし سوشي',
  taco: '🌮',
};
