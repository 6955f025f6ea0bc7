export const celebrationsMessages = {} as const;
