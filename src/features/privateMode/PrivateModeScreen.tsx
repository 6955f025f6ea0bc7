import { useNavigation } from '@react-navigation/native';
import KeyRound from 'lucide-react-native/icons/key-round';
import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import LockKeyholeOpen from 'lucide-react-native/icons/lock-keyhole-open';
import QrCode from 'lucide-react-native/icons/qr-code';
import RotateCcwKey from 'lucide-react-native/icons/rotate-ccw-key';
import { useState } from 'react';

import { useFamilyCipher } from '@/auth/familyCipher';
import { useFamily } from '@/auth/session';
import { PasswordConfirmSheet } from '@/features/accounts/PasswordConfirmSheet';
import type { ScreenProps } from '@/features/shared/featureDefinition';
import { QueryBoundary } from '@/features/shared/QueryBoundary';
import { WriteButton } from '@/features/shared/WriteButton';
import { translateMessage } from '@/i18n/translate';
import { Card } from '@/ui/Card';
import { IconCircle } from '@/ui/Icon';
import { Notice } from '@/ui/Notice';
import { Row, RowGroup } from '@/ui/Row';
import { Screen } from '@/ui/Screen';
import { Skeleton } from '@/ui/Skeleton';

import { CoverageList } from './CoverageList';
import { useRecoveryCodes } from './FamilyKeysProvider';
import { useDisablePrivateMode, usePrivateModeProgress } from './queries';
import { SealingProgress } from './SealingProgress';
import { ShareKeySheet } from './ShareKeySheet';

export function PrivateModeScreen({ navigation, route }: ScreenProps<'PrivateMode'>) {
  const { privateMode, privateKeyId } = useFamily();
  const progressQuery = usePrivateModeProgress();
  const disablePrivateMode = useDisablePrivateMode();
  const [isDisabling, setIsDisabling] = useState(false);

  return (
    <Screen
      title={translateMessage('privateMode.title')}
      footer={
        privateMode ? (
          <WriteButton
            variant="outline"
            label={translateMessage('privateMode.disable')}
            onPress={() => setIsDisabling(true)}
          />
        ) : (
          <WriteButton
            label={translateMessage('privateMode.enable')}
            onPress={() => navigation.navigate('NewFamilyKey')}
          />
        )
      }
    >
      {privateMode ? (
        <QueryBoundary query={progressQuery} fallback={<Skeleton heights={[84]} />}>
          {({ plaintextCount }) =>
            plaintextCount > 0 ? (
              <SealingProgress plaintextCount={plaintextCount} />
            ) : (
              <StatusCard status="on" />
            )
          }
        </QueryBoundary>
      ) : (
        <StatusCard status="off" />
      )}
      {privateKeyId && <KeyActions isInitiallySharing={route.params?.isSharingKey ?? false} />}
      <CoverageList />
      {isDisabling && (
        <PasswordConfirmSheet
          title={translateMessage('privateMode.disableTitle')}
          message={translateMessage('privateMode.disableMessage')}
          confirmLabel={translateMessage('privateMode.disableConfirm')}
          onConfirm={disablePrivateMode.mutateAsync}
          onClose={() => setIsDisabling(false)}
        />
      )}
    </Screen>
  );
}

function StatusCard({ status }: { status: 'on' | 'off' }) {
  return (
    <Card tint={status === 'on' ? 'green' : 'purple'} testID="private-mode-status">
      <Row
        leading={
          <IconCircle tint="surface" icon={status === 'on' ? LockKeyhole : LockKeyholeOpen} />
        }
        title={translateMessage(`privateMode.status.${status}`)}
        subtitle={translateMessage(`privateMode.status.${status}Detail`)}
      />
    </Card>
  );
}

function KeyActions({ isInitiallySharing }: { isInitiallySharing: boolean }) {
  const navigation = useNavigation();
  const { isLocked } = useFamilyCipher();
  const { currentCode } = useRecoveryCodes();
  const [isSharing, setIsSharing] = useState(isInitiallySharing);
  return (
    <>
      {isLocked && (
        <Notice
          variant="warning"
          icon={KeyRound}
          message={translateMessage('privateMode.missingKey')}
        />
      )}
      <RowGroup>
        {currentCode && (
          <Row
            leading={<IconCircle icon={QrCode} tint="purple" />}
            title={translateMessage('privateMode.share')}
            onPress={() => setIsSharing(true)}
          />
        )}
        <Row
          leading={<IconCircle icon={KeyRound} tint="yellow" />}
          title={translateMessage(currentCode ? 'privateMode.addOlderKey' : 'privateMode.addKey')}
          onPress={() => navigation.navigate('FamilyKey')}
        />
        {isLocked && (
          <Row
            leading={<IconCircle icon={RotateCcwKey} tint="orange" />}
            title={translateMessage('privateMode.replaceKey')}
            onPress={() => navigation.navigate('NewFamilyKey')}
          />
        )}
      </RowGroup>
      {isSharing && currentCode && (
        <ShareKeySheet code={currentCode} onClose={() => setIsSharing(false)} />
      )}
    </>
  );
}
