export const photos = {
  deniedMessage: 'To add a photo, allow Meal Decider to see your photos in your phone’s settings.',
  deniedTitle: 'Photo access is off',
  failedTitle: 'That photo wasn’t added',
  gone: 'A photo is no longer on this device. Add it again.',
  openSettings: 'Open settings',
  unreadable: 'It could not be read here. Choose a JPEG, PNG or WebP photo.',
} as const;
