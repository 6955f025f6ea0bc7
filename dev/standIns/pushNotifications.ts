import type { PushData, PushNotifications, PushPermission } from '@/services/pushNotifications';

const PERMISSION_KEY = 'dev.pushPermission';
const TOKEN_KEY = 'dev.pushToken';
const TAP_EVENT = 'notificationtap';

/**
 * Permission is granted unless localStorage's "dev.pushPermission" says otherwise. A
 * "notificationtap" CustomEvent on `window` stands for a tap, with the push's data as its detail.
 */
export const browserPushNotifications: PushNotifications = {
  getPermission: async () => (localStorage.getItem(PERMISSION_KEY) ?? 'granted') as PushPermission,

  async requestPermission() {
    localStorage.setItem(PERMISSION_KEY, 'granted');
    return 'granted';
  },

  async getToken() {
    const token = localStorage.getItem(TOKEN_KEY) ?? `browser:${crypto.randomUUID()}`;
    localStorage.setItem(TOKEN_KEY, token);
    return token;
  },

  addTapListener(listener) {
    const reportTap = (event: Event) => listener((event as CustomEvent<PushData>).detail);
    window.addEventListener(TAP_EVENT, reportTap);
    return () => window.removeEventListener(TAP_EVENT, reportTap);
  },
};
