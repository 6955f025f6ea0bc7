export const streaksMessages = {
  'errors.pause_overlaps': 'Some of those days are already paused. Choose other dates.',
} as const;
