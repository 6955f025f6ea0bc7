export const remindersMessages = {} as const;
