import { createContext } from 'react';

import type { Billing } from './billing';
import type { DatePicker } from './datePicker';
import type { PhotoFiles } from './photoFiles';
import type { Printing } from './printing';
import type { PushNotifications } from './pushNotifications';
import type { Reminders } from './reminders';
import type { SecureStorage } from './secureStorage';
import type { Sharing } from './sharing';
import { useRequiredContext } from './useRequiredContext';

/** Everything that an entry point passes to the app. */
export interface AppServices {
  apiUrl: string;
  deviceName: string;
  billing: Billing;
  datePicker: DatePicker;
  photoFiles: PhotoFiles;
  printing: Printing;
  pushNotifications: PushNotifications;
  reminders: Reminders;
  secureStorage: SecureStorage;
  sharing: Sharing;
}

export const ServicesContext = createContext<AppServices | null>(null);

export function useServices(): AppServices {
  return useRequiredContext(ServicesContext, 'ServicesContext');
}
