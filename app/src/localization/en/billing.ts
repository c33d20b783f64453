export const billing = {
  banner: { label: 'Ad', pitch: 'Unlimited favourites, no ads', action: 'Go Premium' },
} as const;
