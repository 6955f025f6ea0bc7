import { useNavigation } from '@react-navigation/native';
import Lock from 'lucide-react-native/icons/lock';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { use } from 'react';
import { View } from 'react-native';

import { useIsOnline } from '@/api/network';
import { ActiveProfileContext } from '@/auth/profileHooks';
import { useOptionalFamily } from '@/auth/session';
import { translateMessage } from '@/i18n/translate';
import { Notice } from '@/ui/Notice';
import { Touchable } from '@/ui/Touchable';

/** The offline and read-only banners at the top of every screen of a family. */
export function StatusBanner() {
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const family = useOptionalFamily();
  const role = use(ActiveProfileContext)?.role;
  if (!family || !role || (isOnline && !family.isLapsed)) return null;

  const lapsedNotice = (
    <Notice
      isPinned
      variant="warning"
      icon={Lock}
      message={translateMessage(`common.lapsedBanner.${role}`)}
    />
  );
  return (
    <View className="gap-2 px-5 pt-2">
      {!isOnline && (
        <Notice isPinned icon={WifiOff} message={translateMessage('common.offlineBanner')} />
      )}
      {family.isLapsed && role === 'child' && lapsedNotice}
      {family.isLapsed && role === 'parent' && (
        <Touchable className="justify-center" onPress={() => navigation.navigate('Subscription')}>
          {lapsedNotice}
        </Touchable>
      )}
    </View>
  );
}
