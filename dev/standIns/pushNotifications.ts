import type { PushNotifications } from '@/services/pushNotifications';

export const browserPushNotifications: PushNotifications = {};
