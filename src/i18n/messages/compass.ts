export const compassMessages = {} as const;
