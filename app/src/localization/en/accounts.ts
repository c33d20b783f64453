export const accounts = {
  titles: {
    welcome: 'Sign in',
    'sign-up': 'Create an account',
    password: 'Sign in',
    mail: 'Sign in by email',
    reset: 'Reset your password',
    link: 'Sign in',
    name: 'Welcome',
    'new-password': 'Choose a new password',
  },
  welcome: {
    title: 'Decide dinner together',
    message:
      'An account lets you spin with a group, and keeps your wheels and plans on all your devices.',
    signUp: 'Create an account',
    password: 'Sign in with a password',
    mail: 'Email me a link',
    deletingTitle: 'Which account?',
    deleting: 'Sign in to the account that you want to delete. Nothing goes until you confirm.',
  },
  mailLead: {
    'sign-in':
      'You get a link and a code, so you need no password. New here? This makes your account.',
    delete: 'If this address has an account, you get a link and a code to sign in with.',
    reset: 'You get a link and a code to sign in with, and then you choose a new password.',
  },
  sent: {
    smtp: {
      title: 'Check your email',
      message: 'A mail is on its way to {{email}}. Its code works for {{minutes}} minutes.',
    },
    outbox: {
      title: 'This server sends no email',
      message:
        'The mail for {{email}} is in the server’s outbox folder. Ask whoever runs the server to pass it on within {{minutes}} minutes.',
    },
  },
  link: {
    title: 'One more tap',
    message: 'Continue to sign in on this device.',
    switching:
      'You are signed in as {{email}}. If this link is for another account, that one takes over on this device.',
  },
  passwordCheck: {
    title: 'Did you choose a password?',
    message:
      'One was given with this address before anybody had confirmed it. If it is yours, enter it to keep it. Otherwise it ends, and so does every earlier sign-in.',
    keep: 'Keep my password',
    skip: 'Continue without it',
  },
  devices: {
    title: 'Devices',
    current: 'This device',
    lastUsed: 'Last used {{time}}',
    signOut: 'Sign out',
    signOutNamed: 'Sign out {{name}}, last used {{time}}',
    signOutOthers: 'Sign out all other devices',
    question: 'Sign out {{name}}?',
    questionOthers: 'Sign out all other devices?',
    consequence:
      'Your data is cleared there at the next connection. Edits that were not sent wait out of sight until you sign in there again.',
    done: 'Signed out',
  },
  emailChange: {
    title: 'Change email address',
    field: 'New email address',
    hint: 'A code goes to the new address, and a notice to the old one.',
    send: 'Send code',
    done: 'Your address is now {{email}}.',
  },
  naming: { title: 'What should we call you?', message: 'Friends see this name in group spins.' },
  notices: {
    older_access_ended: {
      title: 'Your address is confirmed',
      message:
        'To keep the account yours alone, its earlier password no longer works and other devices were signed out. You can change your password under Account.',
    },
    password_not_set: {
      title: 'Your address is confirmed',
      message: 'Your account has no password yet. You can set one under Account.',
    },
    already_registered: {
      title: 'You already had an account',
      message: 'You are signed in to it, and its password has not changed.',
    },
  },

  account: 'Account',
  addPicture: 'Add a picture',
  changeAddress: 'Use another address',
  changePassword: 'Change password',
  changePicture: 'Change picture',
  code: 'Code',
  continue: 'Continue',
  createAccount: 'Create account',
  currentPassword: 'Current password',
  email: 'Email',
  emailHint: 'Nobody else sees it.',
  forgot: 'Forgot your password?',
  handle: 'Handle',
  handleHint: 'Friends find you by this.',
  hideTyping: 'Hide what I type',
  mailCode: 'Email me a code',
  name: 'Your name',
  newPassword: 'New password',
  password: 'Password',
  passwordHint: 'At least {{min}} characters.',
  passwordSaved: 'Password saved. Other devices were signed out.',
  profileSaved: 'Saved',
  removePicture: 'Remove picture',
  pictureRemoved: 'Picture removed',
  resend: 'Send a new code',
  resent: 'A new code was sent.',
  savePassword: 'Save password',
  sendMail: 'Send link and code',
  setPassword: 'Set a password',
  showTyping: 'Show what I type',
  signedOutReason: 'Your name, picture and password belong to an account.',
  signingIn: 'Signing in',
} as const;
