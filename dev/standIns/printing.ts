import type { Printing } from '@/services/printing';

export const browserPrinting: Printing = {};
