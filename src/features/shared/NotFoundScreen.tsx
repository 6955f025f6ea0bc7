import { useNavigation } from '@react-navigation/native';
import House from 'lucide-react-native/icons/house';
import SearchX from 'lucide-react-native/icons/search-x';
import Smartphone from 'lucide-react-native/icons/smartphone';

import { translateMessage } from '@/i18n/translate';
import { Button } from '@/ui/Button';
import { EmptyState, IconTiles } from '@/ui/EmptyState';
import { Screen } from '@/ui/Screen';

/** Replaces a screen whose record was deleted on another device. */
export function NotFoundScreen() {
  const navigation = useNavigation();
  return (
    <Screen>
      <EmptyState
        tint="surface"
        illustration={<IconTiles icons={[Smartphone, SearchX, House]} />}
        title={translateMessage('common.notFound.title')}
        message={translateMessage('common.notFound.message')}
        action={
          <Button label={translateMessage('common.notFound.action')} onPress={navigation.goBack} />
        }
      />
    </Screen>
  );
}
