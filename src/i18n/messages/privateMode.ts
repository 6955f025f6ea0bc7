export const privateModeMessages = {
  'errors.plaintext_refused': 'Private Mode was just turned on. Please try again.',
} as const;
