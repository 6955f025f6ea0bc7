import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { create } from 'zustand';

import { useProfile, useProfileStore } from '@/auth/profileHooks';
import { useServices } from '@/services/appServices';

interface AlertTap {
  alertId: string;
  parentId: string;
}

/** The tapped alert. It outlives the navigators, since opening it can change the profile. */
const usePendingTap = create<{ tap: AlertTap | null }>(() => ({ tap: null }));

/** Records taps on alerts, and closes any profile other than the addressed parent's. */
function useAlertTap(): AlertTap | null {
  const store = useProfileStore();
  const { pushNotifications } = useServices();
  useEffect(
    () =>
      pushNotifications.addTapListener(({ alertId, parentId }) => {
        if (typeof alertId !== 'string' || typeof parentId !== 'string') return;
        if (store.findProfile(parentId)?.role !== 'parent') return;
        usePendingTap.setState({ tap: { alertId, parentId } });
        if (store.state.getState().activeProfileId !== parentId) void store.activateProfile(null);
      }),
    [pushNotifications, store],
  );
  return usePendingTap(({ tap }) => tap);
}

export function ChildTapRouter(): null {
  // A child who opens a profile instead of the parent's password has abandoned an earlier tap.
  useEffect(() => usePendingTap.setState({ tap: null }), []);
  useAlertTap();
  return null;
}

export function SignedOutTapRouter(): null {
  const navigation = useNavigation();
  const store = useProfileStore();
  const tap = useAlertTap();
  useEffect(() => {
    if (tap && store.findProfile(tap.parentId))
      navigation.navigate('ParentUnlock', { profileId: tap.parentId });
  }, [navigation, store, tap]);
  return null;
}

export function ParentTapRouter(): null {
  const navigation = useNavigation();
  const { id } = useProfile();
  const tap = useAlertTap();
  useEffect(() => {
    if (tap?.parentId !== id) return;
    usePendingTap.setState({ tap: null });
    navigation.navigate('Alert', { alertId: tap.alertId });
  }, [id, navigation, tap]);
  return null;
}
