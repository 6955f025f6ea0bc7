import { useNavigation } from '@react-navigation/native';
import Coins from 'lucide-react-native/icons/coins';
import House from 'lucide-react-native/icons/house';
import Plus from 'lucide-react-native/icons/plus';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Users from 'lucide-react-native/icons/users';

import { fieldLimits } from '@/api/fieldLimits';
import { useFamily, useSession } from '@/auth/session';
import { formatTimeZone } from '@/features/families/regions';
import { formatWeekday } from '@/i18n/dates';
import { formatAmount } from '@/i18n/numbers';
import { translateMessage } from '@/i18n/translate';
import { Avatar } from '@/ui/Avatar';
import { IconCircle } from '@/ui/Icon';
import { Row, RowGroup } from '@/ui/Row';
import { SectionHeader } from '@/ui/SectionHeader';

export function ChildrenSection() {
  const navigation = useNavigation();
  const { children } = useFamily();
  return (
    <>
      <SectionHeader title={translateMessage('settings.children')} />
      <RowGroup>
        {children.map(({ id, name, avatar, birthYear, isCompassEnabled }) => (
          <Row
            key={id}
            leading={<Avatar name={avatar} />}
            title={name}
            subtitle={translateMessage(
              isCompassEnabled ? 'settings.childWithCompass' : 'settings.childWithoutCompass',
              { year: birthYear },
            )}
            onPress={() => navigation.navigate('EditChild', { childId: id })}
          />
        ))}
        {children.length < fieldLimits.FamilySetupRequest.children.maxItems && (
          <Row
            leading={<IconCircle icon={Plus} tint="yellow" />}
            title={translateMessage('child.add.title')}
            onPress={() => navigation.navigate('AddChild')}
          />
        )}
      </RowGroup>
    </>
  );
}

export function FamilySection() {
  const navigation = useNavigation();
  const { family, parents } = useSession();
  return (
    <>
      <SectionHeader title={translateMessage('settings.family')} />
      <RowGroup>
        <Row
          leading={<IconCircle icon={House} tint="orange" />}
          title={family.name}
          subtitle={`${family.currency} · ${formatTimeZone(family.timeZone)}`}
          onPress={() => navigation.navigate('FamilySettings', { section: 'family' })}
        />
        <Row
          leading={<IconCircle icon={Coins} tint="yellow" />}
          title={translateMessage('setup.payday.title')}
          subtitle={translateMessage('settings.paydayDetail', {
            tokens: translateMessage('common.tokens', { count: family.rateTokenCount }),
            amount: formatAmount(family.rateAmount, family),
            weekday: formatWeekday(family.paydayWeekday),
          })}
          onPress={() => navigation.navigate('FamilySettings', { section: 'payday' })}
        />
        <Row
          leading={<IconCircle icon={Users} tint="green" />}
          title={translateMessage('parents.title')}
          subtitle={
            parents.length > 1
              ? parents.map(({ displayName }) => displayName).join(', ')
              : translateMessage('parents.invite')
          }
          onPress={() => navigation.navigate('Parents')}
        />
        <Row
          leading={<IconCircle icon={Smartphone} />}
          title={translateMessage('devices.title')}
          subtitle={translateMessage('settings.devicesDetail')}
          onPress={() => navigation.navigate('Devices')}
        />
      </RowGroup>
    </>
  );
}
