export const approvalsMessages = {} as const;
