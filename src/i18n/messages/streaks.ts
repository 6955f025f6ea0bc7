export const streaksMessages = {} as const;
