import type { DataPart } from './parts';

type KeptUntil = 'signOut' | 'wipe' | 'removed';

export interface DeviceStore {
  name: string;
  /** What it holds and why, in words for the privacy notice. */
  holds: string;
  /**
   * `signOut` for anything about a person; `wipe` for what is about the device and outlives an
   * account; `removed` only for what must outlive even a wipe.
   */
  keptUntil: KeptUntil;
  /** The part of the account with which it is erased. */
  part?: DataPart;
}

/** Everything that the app keeps on a device. The privacy notice and the manual list these. */
export const DEVICE_STORES = {
  token: {
    name: 'token',
    holds:
      'Your sign-in, so that you stay signed in. Signed out offline, it stays until the server has been told.',
    keptUntil: 'signOut',
  },
  account: {
    name: 'account',
    holds: 'While you are signed in, your name, handle and address, to show offline.',
    keptUntil: 'wipe',
  },
  awaitedCode: {
    name: 'awaitedCode',
    holds:
      'The address and name for which a form waits for a mailed code, so that a reload carries on.',
    keptUntil: 'signOut',
  },
  keptPick: {
    name: 'keptPick',
    holds: 'An invitation’s link and your pick, until you have signed in and it is placed.',
    keptUntil: 'wipe',
  },
  records: {
    name: 'records',
    holds: 'A copy of your records, and edits that wait to be sent, so that the app works offline.',
    keptUntil: 'signOut',
  },
  postponedRemovals: {
    name: 'postponedRemovals',
    holds:
      'Which recipe, post, tip or picture you just deleted, and what the tip said, until Undo has gone and the server has been told.',
    keptUntil: 'signOut',
  },
  photos: {
    name: 'photos',
    holds: 'Photos that you picked, until they are uploaded or you leave them unused.',
    keptUntil: 'signOut',
  },
  recipes: {
    name: 'recipes',
    holds: 'Copies of the recipes that you saved or planned, so that they open offline.',
    keptUntil: 'signOut',
    part: 'recipes',
  },
  recipePhotos: {
    name: 'recipePhotos',
    holds: 'In a browser, copies of your own recipes’ photos, so that they show offline.',
    keptUntil: 'signOut',
    part: 'recipes',
  },
  recipeDrafts: {
    name: 'recipeDrafts',
    holds: 'A recipe that you are writing, until you save or discard it.',
    keptUntil: 'signOut',
    part: 'recipes',
  },
  nearbyArea: {
    name: 'nearbyArea',
    holds: 'The area that you typed in Nearby, until you go back to your own position.',
    keptUntil: 'signOut',
    part: 'places',
  },
  lastWheel: {
    name: 'lastWheel',
    holds: 'Which wheel was open last, so that it opens again.',
    keptUntil: 'signOut',
    part: 'wheels',
  },
  soundOff: {
    name: 'soundOff',
    holds: 'Whether you turned the wheel’s sound off.',
    keptUntil: 'wipe',
  },
  diners: {
    name: 'diners',
    holds: 'For Pass the phone, the names of who eats with you and what each picked lately.',
    keptUntil: 'signOut',
    part: 'wheels',
  },
  outings: {
    name: 'outings',
    holds: 'Which results you went out or ordered in for, so that History can ask what they cost.',
    keptUntil: 'signOut',
    part: 'wheels',
  },
  watchedSpins: {
    name: 'watchedSpins',
    holds: 'Which of the latest group spins you have seen, so that a missed one is replayed.',
    keptUntil: 'signOut',
    part: 'groups',
  },
  reminders: {
    name: 'reminders',
    holds: 'On a phone, which circles and group spins you want reminding of.',
    keptUntil: 'signOut',
    part: 'groups',
  },
  lastNearbyResults: {
    name: 'lastNearbyResults',
    holds:
      'The places that Nearby last found, to show offline. They tell the area, but your position is not kept.',
    keptUntil: 'signOut',
    part: 'places',
  },
  entitlement: {
    name: 'entitlement',
    holds: 'Whether you have Premium and until when, so that it works offline.',
    keptUntil: 'signOut',
  },
  files: {
    name: 'files',
    holds:
      'On a phone, photos of your own and the catalogue’s recipes, your last download of your data, and a zip while you import it.',
    keptUntil: 'signOut',
  },
  notices: {
    name: 'notices',
    holds: 'Notifications that the app has scheduled.',
    keptUntil: 'signOut',
  },
  unreadable: {
    name: 'unreadable',
    holds: 'Any of this that was damaged, set aside so that nothing overwrites it.',
    keptUntil: 'signOut',
  },
  parked: {
    name: 'parked',
    holds:
      'What an account left here when its sign-in ended by itself, out of sight until it returns or is deleted. If it was signed out from another device, only its unsent edits, removals and photos.',
    keptUntil: 'wipe',
  },
  sampleRetired: {
    name: 'sampleRetired',
    holds: 'Whether the server has real places, so that the sample district is no longer offered.',
    keptUntil: 'wipe',
  },
  receipt: {
    name: 'receipt',
    holds:
      'The id of your deletion receipt, until you press Done or open the app at another screen.',
    keptUntil: 'removed',
  },
} as const satisfies Record<string, DeviceStore>;

export type DeclaredStore = (typeof DEVICE_STORES)[keyof typeof DEVICE_STORES];

/** How a store's keys begin. The first part says how long they stay, so clearing needs no list. */
export const prefixOf = ({ keptUntil, name }: DeclaredStore): string => `${keptUntil}/${name}/`;

export function prefixesOfPart(part: string): string[] {
  return Object.values(DEVICE_STORES)
    .filter((store: DeviceStore) => store.part === part)
    .map(prefixOf);
}

const KEPT_FOR: Record<KeptUntil, string> = {
  signOut: 'Until you sign out',
  wipe: 'Until you erase this device’s data, at the latest',
  removed: 'After a deletion',
};

/** The stores that are kept for each length of time, shortest first. */
export function storesByLifetime(): { keptFor: string; stores: DeviceStore[] }[] {
  return Object.entries(KEPT_FOR).map(([until, keptFor]) => ({
    keptFor,
    stores: Object.values(DEVICE_STORES).filter(({ keptUntil }) => keptUntil === until),
  }));
}
