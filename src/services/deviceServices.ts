import Constants from 'expo-constants';

import type { AppServices } from './appServices';
import { storeBilling } from './billing';
import { deviceDatePicker } from './datePicker';
import { devicePhotoFiles } from './photoFiles';
import { devicePrinting } from './printing';
import { devicePushNotifications } from './pushNotifications';
import { deviceReminders } from './reminders';
import { deviceSecureStorage } from './secureStorage';
import { deleteSharedFiles, deviceSharing } from './sharing';

export function createDeviceServices(apiUrl: string): AppServices {
  deleteSharedFiles();
  return {
    apiUrl,
    deviceName: Constants.deviceName || 'Phone',
    billing: storeBilling,
    datePicker: deviceDatePicker,
    photoFiles: devicePhotoFiles,
    printing: devicePrinting,
    pushNotifications: devicePushNotifications,
    reminders: deviceReminders,
    secureStorage: deviceSecureStorage,
    sharing: deviceSharing,
  };
}
