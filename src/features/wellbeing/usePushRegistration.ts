import { useQuery } from '@tanstack/react-query';
import { Linking } from 'react-native';

import { unwrapResponse } from '@/api/client';
import { useConnection } from '@/api/connection';
import { useServices } from '@/services/appServices';

/**
 * Registers this device's push token while permission is granted. As a query it runs again on each
 * return to the foreground, which picks up a changed permission or a rotated token.
 */
export function usePushRegistration() {
  const { api } = useConnection();
  const { pushNotifications } = useServices();
  const query = useQuery({
    queryKey: ['pushRegistration'],
    refetchOnWindowFocus: 'always',
    async queryFn() {
      const permission = await pushNotifications.getPermission();
      if (permission === 'granted') {
        const body = { token: await pushNotifications.getToken() };
        await unwrapResponse(api.PUT('/push-token', { body }));
      }
      return permission;
    },
  });

  async function enablePushes(): Promise<void> {
    if (query.data === 'denied') return Linking.openSettings();
    await pushNotifications.requestPermission();
    await query.refetch();
  }

  return {
    permission: query.data,
    hasFailed: query.isError && query.data !== 'granted',
    enablePushes: () => void enablePushes(),
  };
}
