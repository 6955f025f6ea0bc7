export const businessMessages = {} as const;
