export const bankMessages = {} as const;
