export const memoriesMessages = {} as const;
