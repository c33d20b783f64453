export const shell = {
  appName: 'Meal Decider',
  signedOut: 'You were signed out. Sign in to carry on.',
  stillToCome: 'This part is still to come',
  tabs: { Wheel: 'Wheel', Nearby: 'Nearby', Planner: 'Planner', Recipes: 'Recipes', More: 'More' },
  more: {
    food: 'Food',
    friends: 'Friends',
    account: 'Account',
    editAccount: 'Your account: {{name}}',
    GroupSpins: 'Group spins',
    Budget: 'Budget',
    FoodMap: 'Favourites',
    Feed: 'Feed',
    Person: 'Profile',
    Paywall: 'Premium',
    Settings: 'Settings',
  },
} as const;
