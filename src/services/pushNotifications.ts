export type PushNotifications = object;

export const devicePushNotifications: PushNotifications = {};
