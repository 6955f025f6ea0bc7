export const insightsMessages = {} as const;
