export const subscriptionsMessages = {} as const;
