import { useNavigation, useRoute } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Lock from 'lucide-react-native/icons/lock';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { use } from 'react';
import { View } from 'react-native';

import { useIsOnline } from '@/api/network';
import { ActiveProfileContext } from '@/auth/profileHooks';
import { useOptionalFamily } from '@/auth/session';
import { translateMessage } from '@/i18n/translate';
import { Icon } from '@/ui/Icon';
import { Notice } from '@/ui/Notice';
import { Touchable } from '@/ui/Touchable';
import { useIsLayoutCompact } from '@/ui/useIsLayoutCompact';

/** The offline and read-only banners at the top of every screen of a family. */
export function StatusBanner() {
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const family = useOptionalFamily();
  const role = use(ActiveProfileContext)?.role;
  const isCompact = useIsLayoutCompact();
  const routeName = useRoute().name;
  const isLapseShown = family?.isLapsed && routeName !== 'Subscription';
  if (!family || !role || (isOnline && !isLapseShown)) return null;

  const lapsedNotice = (
    <Notice
      isPinned
      variant="warning"
      icon={Lock}
      trailing={role === 'parent' && !isCompact && <Icon icon={ChevronRight} size={18} />}
      message={translateMessage(`common.lapsedBanner.${role}`)}
    />
  );
  return (
    <View className="gap-2 px-5 pt-2">
      {!isOnline && (
        <Notice isPinned icon={WifiOff} message={translateMessage('common.offlineBanner')} />
      )}
      {isLapseShown && role === 'child' && lapsedNotice}
      {isLapseShown && role === 'parent' && (
        <Touchable className="justify-center" onPress={() => navigation.navigate('Subscription')}>
          {lapsedNotice}
        </Touchable>
      )}
    </View>
  );
}
