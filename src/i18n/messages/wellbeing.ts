export const wellbeingMessages = {} as const;
