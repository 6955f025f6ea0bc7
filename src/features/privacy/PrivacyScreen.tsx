import FileText from 'lucide-react-native/icons/file-text';
import Smile from 'lucide-react-native/icons/smile';

import { useFamily } from '@/auth/session';
import { useIsOwner } from '@/features/accounts/useIsOwner';
import type { ScreenProps } from '@/features/shared/featureDefinition';
import { translateMessage } from '@/i18n/translate';
import { IconCircle } from '@/ui/Icon';
import { Row, RowGroup } from '@/ui/Row';
import { Screen } from '@/ui/Screen';
import { SectionHeader } from '@/ui/SectionHeader';

import { AccountDeletion, FamilyDeletion } from './AccountDeletion';
import { ChildDataCard } from './ChildDataCard';
import { ConsentCard } from './ConsentCard';

export function PrivacyScreen({ navigation }: ScreenProps<'Privacy'>) {
  const { children } = useFamily();
  const isOwner = useIsOwner();
  return (
    <Screen title={translateMessage('privacy.title')}>
      <RowGroup>
        <Row
          leading={<IconCircle icon={FileText} />}
          title={translateMessage('privacy.parent.title')}
          onPress={() => navigation.navigate('PrivacyNotice', { audience: 'parent' })}
        />
        <Row
          leading={<IconCircle icon={Smile} tint="yellow" />}
          title={translateMessage('privacy.childVersion')}
          onPress={() => navigation.navigate('PrivacyNotice', { audience: 'child' })}
        />
      </RowGroup>
      <ConsentCard />
      {children.length > 0 && <SectionHeader title={translateMessage('privacy.children')} />}
      {children.map((child) => (
        <ChildDataCard key={child.id} child={child} isDeletable={isOwner} />
      ))}
      <SectionHeader title={translateMessage('privacy.leave')} />
      {isOwner ? <FamilyDeletion /> : <AccountDeletion />}
    </Screen>
  );
}
