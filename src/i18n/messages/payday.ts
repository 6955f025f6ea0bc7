export const paydayMessages = {} as const;
