export const moderation = {
  post: { action: 'Report post', question: 'Report this post?' },
  tip: { action: 'Report tip', question: 'Report this tip?' },
  explanation:
    'Report spam, abuse or anything else that should not be here. Its author is not told who reported it.',
  needsAccount: 'Sign in first, so that each person’s report counts once.',
  report: 'Report',
  reported: 'Reported',
  thanks: 'Reported. Thank you.',
} as const;
