import { useNavigation } from '@react-navigation/native';
import KeyRound from 'lucide-react-native/icons/key-round';
import QrCode from 'lucide-react-native/icons/qr-code';
import RotateCcwKey from 'lucide-react-native/icons/rotate-ccw-key';
import { useState } from 'react';

import { useFamilyCipher } from '@/auth/familyCipher';
import { useFamily } from '@/auth/session';
import { PasswordConfirmSheet } from '@/features/accounts/PasswordConfirmSheet';
import type { ScreenProps } from '@/features/shared/featureDefinition';
import { WriteButton } from '@/features/shared/WriteButton';
import { translateMessage } from '@/i18n/translate';
import { Button } from '@/ui/Button';
import { IconCircle } from '@/ui/Icon';
import { Notice } from '@/ui/Notice';
import { Row, RowGroup } from '@/ui/Row';
import { Screen } from '@/ui/Screen';

import { CoverageList } from './CoverageList';
import { useRecoveryCodes } from './FamilyKeysProvider';
import { PrivateModeStatus } from './PrivateModeStatus';
import { useDisablePrivateMode } from './queries';
import { ShareKeySheet } from './ShareKeySheet';

export function PrivateModeScreen({ route }: ScreenProps<'PrivateMode'>) {
  const { privateMode, privateKeyId } = useFamily();
  const { isLocked } = useFamilyCipher();
  const { currentCode } = useRecoveryCodes();
  const [isSharing, setIsSharing] = useState(route.params?.isSharingKey ?? false);
  const shareKey = () => setIsSharing(true);

  return (
    <Screen
      title={translateMessage('privateMode.title')}
      footer={<PrimaryAction onShare={shareKey} />}
    >
      <PrivateModeStatus />
      {privateMode && (
        <Notice
          variant={isLocked ? 'warning' : 'info'}
          icon={KeyRound}
          message={translateMessage(
            isLocked ? 'privateMode.missingKey' : 'privateMode.shareReminder',
          )}
        />
      )}
      {isLocked && <ReplaceKeyRow />}
      <CoverageList />
      {privateKeyId && !isLocked && <KeyActions onShare={shareKey} />}
      {privateMode && <DisableButton />}
      {isSharing && currentCode && (
        <ShareKeySheet code={currentCode} onClose={() => setIsSharing(false)} />
      )}
    </Screen>
  );
}

function PrimaryAction({ onShare }: { onShare: () => void }) {
  const navigation = useNavigation();
  const { isPrivateMode, isLocked } = useFamilyCipher();
  if (!isPrivateMode) {
    return (
      <WriteButton
        label={translateMessage('privateMode.enable')}
        onPress={() => navigation.navigate('NewFamilyKey')}
      />
    );
  }
  return isLocked ? (
    <Button
      icon={KeyRound}
      label={translateMessage('privateMode.addKey')}
      onPress={() => navigation.navigate('FamilyKey')}
    />
  ) : (
    <Button icon={QrCode} label={translateMessage('privateMode.share')} onPress={onShare} />
  );
}

function ReplaceKeyRow() {
  const navigation = useNavigation();
  return (
    <RowGroup>
      <Row
        leading={<IconCircle icon={RotateCcwKey} tint="orange" />}
        title={translateMessage('privateMode.replaceKey')}
        onPress={() => navigation.navigate('NewFamilyKey')}
      />
    </RowGroup>
  );
}

/** The actions on the key other than the primary one. Earlier entries need it even while off. */
function KeyActions({ onShare }: { onShare: () => void }) {
  const navigation = useNavigation();
  const { isPrivateMode } = useFamilyCipher();
  const { currentCode } = useRecoveryCodes();
  return (
    <RowGroup>
      {currentCode && !isPrivateMode && (
        <Row
          leading={<IconCircle icon={QrCode} tint="purple" />}
          title={translateMessage('privateMode.share')}
          onPress={onShare}
        />
      )}
      <Row
        leading={<IconCircle icon={KeyRound} tint="yellow" />}
        title={translateMessage(currentCode ? 'privateMode.addOlderKey' : 'privateMode.addKey')}
        onPress={() => navigation.navigate('FamilyKey')}
      />
    </RowGroup>
  );
}

function DisableButton() {
  const disablePrivateMode = useDisablePrivateMode();
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <WriteButton
        variant="dangerLink"
        size="medium"
        label={translateMessage('privateMode.disable')}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <PasswordConfirmSheet
          title={translateMessage('privateMode.disableTitle')}
          message={translateMessage('privateMode.disableMessage')}
          confirmLabel={translateMessage('privateMode.disableConfirm')}
          onConfirm={disablePrivateMode.mutateAsync}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
