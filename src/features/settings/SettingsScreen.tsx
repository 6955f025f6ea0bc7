import { useNavigation } from '@react-navigation/native';
import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import ShieldCheck from 'lucide-react-native/icons/shield-check';

import { SubscriptionCard } from '@/features/subscriptions/SubscriptionCard';
import { translateMessage } from '@/i18n/translate';
import { IconCircle } from '@/ui/Icon';
import { Row, RowGroup } from '@/ui/Row';
import { Screen } from '@/ui/Screen';
import { SectionHeader } from '@/ui/SectionHeader';

import { AccountSection } from './AccountSection';
import { ChildrenSection, FamilySection } from './FamilySections';
import { PreferenceRows } from './PreferenceRows';

export function SettingsScreen() {
  const navigation = useNavigation();
  return (
    <Screen title={translateMessage('tabs.settings')}>
      <SubscriptionCard />
      <ChildrenSection />
      <FamilySection />
      <SectionHeader title={translateMessage('settings.privacy')} />
      <RowGroup>
        <Row
          leading={<IconCircle icon={LockKeyhole} tint="purple" />}
          title={translateMessage('settings.privateMode')}
          subtitle={translateMessage('settings.privateModeDetail')}
          onPress={() => navigation.navigate('PrivateMode')}
        />
        <Row
          leading={<IconCircle icon={ShieldCheck} tint="green" />}
          title={translateMessage('privacy.title')}
          subtitle={translateMessage('settings.privacyDetail')}
          onPress={() => navigation.navigate('Privacy')}
        />
      </RowGroup>
      <SectionHeader title={translateMessage('settings.thisDevice')} />
      <PreferenceRows />
      <AccountSection />
    </Screen>
  );
}
