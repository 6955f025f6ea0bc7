export const privacyMessages = {} as const;
