import type { DatePicker } from '@/services/datePicker';

export const browserDatePicker: DatePicker = {};
