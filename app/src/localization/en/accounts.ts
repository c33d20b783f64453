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
    done: 'Sign in',
  },
  welcome: {
    title: 'Decide dinner together',
    message:
      'An account lets you spin with a group, and keeps your wheels and plans on all your devices.',
    signUp: 'Create an account',
    password: 'Sign in with a password',
    mail: 'Email me a link',
  },
  mailLead: {
    'sign-in':
      'You get a link and a code, so you need no password. New here? This makes your account.',
    reset: 'You get a link and a code to sign in with, and then you choose a new password.',
  },
  sent: {
    smtp: {
      title: 'Check your email',
      message: 'A code is on its way to {{email}}. It works for {{minutes}} minutes.',
    },
    outbox: {
      title: 'This server sends no email',
      message:
        'The code for {{email}} is in the server’s outbox folder. Ask whoever runs the server to pass it on within {{minutes}} minutes.',
    },
  },
  link: {
    title: 'One more tap',
    message: 'Continue to sign in on this device.',
    switching:
      'You are signed in as {{email}}. If this link is for another account, that one takes over, and changes that have not synced are lost.',
  },
  naming: { title: 'What should we call you?', message: 'Friends see this name in group spins.' },
  notices: {
    older_access_ended: {
      title: 'Your address is confirmed',
      message:
        'To keep the account yours alone, its earlier password no longer works and other devices were signed out. You can set a password under Account.',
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
  name: 'Your name',
  newPassword: 'New password',
  password: 'Password',
  passwordHint: 'At least {{min}} characters.',
  passwordSaved: 'Password saved. Other devices were signed out.',
  profileSaved: 'Saved',
  removePicture: 'Remove picture',
  resend: 'Send a new code',
  resent: 'A new code was sent.',
  savePassword: 'Save password',
  sendMail: 'Send link and code',
  setPassword: 'Set a password',
  showTyping: 'Show what I type',
  signedOutReason: 'Your name, picture and password belong to an account.',
  signingIn: 'Signing in',
} as const;
