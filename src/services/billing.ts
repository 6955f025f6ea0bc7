export type Billing = object;

export const storeBilling: Billing = {};
