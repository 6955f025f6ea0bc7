export const offlineMessages = {} as const;
