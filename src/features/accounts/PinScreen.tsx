import LifeBuoy from 'lucide-react-native/icons/life-buoy';

import { unlockChildProfile } from '@/auth/childAccess';
import { useProfileStore } from '@/auth/profileHooks';
import type { ScreenProps } from '@/features/shared/featureDefinition';
import { translateMessage } from '@/i18n/translate';
import { useServices } from '@/services/appServices';
import { Avatar } from '@/ui/Avatar';
import { Badge } from '@/ui/Badge';
import { Screen } from '@/ui/Screen';
import { Text } from '@/ui/Text';
import { Touchable } from '@/ui/Touchable';

import { PinEntry } from './PinEntry';
import { useOpenedProfile } from './useOpenedProfile';

export function PinScreen({ navigation, route }: ScreenProps<'Pin'>) {
  const store = useProfileStore();
  const { apiUrl } = useServices();
  const { id, name, avatar, country } = useOpenedProfile(route.params.profileId, 'child');

  return (
    <Screen
      headerAction={
        <Touchable
          className="justify-center"
          onPress={() => navigation.navigate('Help', { country, profileId: id })}
        >
          <Badge tint="blue" icon={LifeBuoy} label={translateMessage('pin.help')} />
        </Touchable>
      }
    >
      <PinEntry
        title={translateMessage('profiles.greeting', { name })}
        illustration={<Avatar name={avatar} size={104} />}
        onSubmit={(pin) => unlockChildProfile(store, apiUrl, id, pin)}
      />
      <Text variant="secondary" maxFontSizeMultiplier={1.4} className="text-center">
        {translateMessage('pin.forgot')}
      </Text>
    </Screen>
  );
}
