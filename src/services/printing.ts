export type Printing = object;

export const devicePrinting: Printing = {};
