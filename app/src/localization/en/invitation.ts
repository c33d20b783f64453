export const invitation = {
  invitesYou: '{{name}} invites you to',
  invited: 'You are invited to',
  people_one: '{{count}} person is in',
  people_other: '{{count}} people are in',
  spinsAt: 'spins at {{time}}',
  spinning: 'The wheel is turning',
  decidedAt: 'Decided at {{time}}',
  decided: 'It is decided',
  groupSpin: 'Group spin',
  byCode: 'Sign in to join with this code',
  unavailable: 'This link doesn’t work',

  question: 'What do you feel like?',
  explanation: {
    spin: 'Everyone adds one pick. One spin decides.',
    circle: 'Add a pick for the next spin, or just join.',
  },
  pick: 'Your pick',
  anything: 'Anything is fine',
  pickNeeded: 'Type a meal, or tap one.',
  continue: 'Continue',
  next: 'Next: your name and email. Nothing to install.',
  notLoaded: 'The connection dropped. Your pick is kept: press Continue to try again.',
  openInApp: 'Open in the phone app',

  changePick: 'Change',
  changePickSpoken: 'Change your pick',
  noPickYet: 'Not yet',
  haveAccount: 'I have an account',

  spinningAdvice: 'The result shows here in a moment.',
  directions: 'Directions',
  recipe: 'View recipe',
  unavailableAdvice:
    'It may be mistyped or out of date, or the group may be closed. Ask whoever sent it for a new one.',
  signIn: 'Already in the group? Sign in',
  ownWheel: 'Spin your own wheel',
} as const;
