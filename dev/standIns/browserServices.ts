import './switch.css';

import type { AppServices } from '@/services/appServices';

import { createFakeBilling } from './billing';
import { browserDatePicker } from './datePicker';
import { browserPhotoFiles } from './photoFiles';
import { browserPrinting } from './printing';
import { browserPushNotifications } from './pushNotifications';
import { browserReminders } from './reminders';
import { browserSecureStorage } from './secureStorage';
import { browserSharing } from './sharing';

export function createBrowserServices(apiUrl: string): AppServices {
  return {
    apiUrl,
    deviceName: 'Browser',
    billing: createFakeBilling(),
    datePicker: browserDatePicker,
    photoFiles: browserPhotoFiles,
    printing: browserPrinting,
    pushNotifications: browserPushNotifications,
    reminders: browserReminders,
    secureStorage: browserSecureStorage,
    sharing: browserSharing,
  };
}
