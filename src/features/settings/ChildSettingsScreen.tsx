import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import Lock from 'lucide-react-native/icons/lock';
import ShieldCheck from 'lucide-react-native/icons/shield-check';

import { useProfile, useProfileStore } from '@/auth/profileHooks';
import { useFamily } from '@/auth/session';
import type { ScreenProps } from '@/features/shared/featureDefinition';
import { translateMessage } from '@/i18n/translate';
import { Avatar } from '@/ui/Avatar';
import { Button } from '@/ui/Button';
import { Card } from '@/ui/Card';
import { IconCircle } from '@/ui/Icon';
import { Row, RowGroup } from '@/ui/Row';
import { Screen } from '@/ui/Screen';

import { PreferenceRows } from './PreferenceRows';

export function ChildSettingsScreen({ navigation }: ScreenProps<'ChildSettings'>) {
  const profileStore = useProfileStore();
  const profile = useProfile();
  const family = useFamily();
  return (
    <Screen title={translateMessage('settings.child.title')}>
      <Card tint="yellow">
        <Row
          leading={profile.role === 'child' && <Avatar name={profile.avatar} size={64} />}
          title={profile.name}
          subtitle={family.name}
        />
        <Button
          icon={Lock}
          label={translateMessage('settings.child.lock')}
          onPress={() => void profileStore.activateProfile(null)}
        />
      </Card>
      <PreferenceRows />
      <RowGroup>
        <Row
          leading={<IconCircle icon={LifeBuoy} tint="orange" />}
          title={translateMessage('settings.child.help')}
          subtitle={translateMessage('settings.child.helpDetail')}
          onPress={() => navigation.navigate('Help', { country: family.country })}
        />
        <Row
          leading={<IconCircle icon={ShieldCheck} />}
          title={translateMessage('privacy.child.title')}
          subtitle={translateMessage('settings.child.privacyDetail')}
          onPress={() => navigation.navigate('PrivacyNotice', { audience: 'child' })}
        />
      </RowGroup>
    </Screen>
  );
}
