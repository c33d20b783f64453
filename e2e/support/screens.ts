// Each address, with words that its screen shows on a new install, or to a new account named Ana.
export const OPEN_TO_ALL = {
  '/nearby': 'Find places near you',
  '/places/sample-corner-canteen': 'Corner Canteen',
  '/favourites': 'No favourites yet',
  '/planner': 'Save week as menu',
  '/grocery/2027-01-04': 'Nothing to buy',
  '/recipes': 'Adana kebab with sumac onions',
  '/recipes/tarka-dal': 'Tarka dal',
  '/recipe-editor': 'Save recipe',
  '/pass-the-phone': 'Start picking',
  '/cook?label=Curry': 'Chickpea curry',
  '/more': 'Favourites',
  '/premium': /This version charges nothing/,
  '/settings': 'Currency',
  '/privacy': 'Privacy',
};
export const FOR_MEMBERS = {
  '/budget': 'Set a monthly budget',
  '/feed': 'No posts yet',
  '/compose': 'Add a photo',
  '/people': '@ana',
  '/account': 'This device',
  '/groups': 'New circle',
  '/your-data': 'Wheels and history',
  '/your-data/budget': 'Seen only by you',
  '/delete-account': 'Delete my account',
};
