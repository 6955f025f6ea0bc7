export const choresMessages = {} as const;
