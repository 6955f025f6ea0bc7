import { useNavigation } from '@react-navigation/native';
import KeyRound from 'lucide-react-native/icons/key-round';
import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import LockKeyholeOpen from 'lucide-react-native/icons/lock-keyhole-open';
import QrCode from 'lucide-react-native/icons/qr-code';
import RotateCcwKey from 'lucide-react-native/icons/rotate-ccw-key';
import { useState } from 'react';
import { useForm } from 'react-hook-form';

import { useFamilyCipher } from '@/auth/familyCipher';
import { useFamily } from '@/auth/session';
import { PasswordField } from '@/features/accounts/AccountFields';
import { ErrorNotice } from '@/features/shared/ErrorNotice';
import { QueryBoundary } from '@/features/shared/QueryBoundary';
import { useFormSubmission } from '@/features/shared/useFormSubmission';
import { WriteButton } from '@/features/shared/WriteButton';
import { translateMessage } from '@/i18n/translate';
import { Button } from '@/ui/Button';
import { Card } from '@/ui/Card';
import { IconCircle } from '@/ui/Icon';
import { Notice } from '@/ui/Notice';
import { ProgressBar } from '@/ui/ProgressBar';
import { Row, RowGroup } from '@/ui/Row';
import { Screen } from '@/ui/Screen';
import { ConfirmSheet } from '@/ui/Sheet';
import { Skeleton } from '@/ui/Skeleton';

import { CoverageList } from './CoverageList';
import { useRecoveryCodes } from './FamilyKeysProvider';
import { useDisablePrivateMode, usePrivateModeProgress, useSealPlaintextBatch } from './queries';
import { ShareKeySheet } from './ShareKeySheet';

export function PrivateModeScreen() {
  const navigation = useNavigation();
  const { privateMode, privateKeyId } = useFamily();
  const progressQuery = usePrivateModeProgress();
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
              <ProgressCard plaintextCount={plaintextCount} />
            ) : (
              <StatusCard status="on" />
            )
          }
        </QueryBoundary>
      ) : (
        <StatusCard status="off" />
      )}
      {privateKeyId && <KeyActions />}
      <CoverageList />
      {isDisabling && <DisableSheet onClose={() => setIsDisabling(false)} />}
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

function ProgressCard({ plaintextCount }: { plaintextCount: number }) {
  const [initialCount] = useState(plaintextCount);
  const { isLocked } = useFamilyCipher();
  const { sealBatch, isSealing } = useSealPlaintextBatch();
  const title = translateMessage('privateMode.status.sealing');
  return (
    <Card tint="yellow" testID="private-mode-status">
      <Row
        leading={<IconCircle tint="surface" icon={LockKeyhole} />}
        title={title}
        subtitle={translateMessage('privateMode.status.sealingDetail', { count: plaintextCount })}
      />
      <ProgressBar label={title} fraction={1 - plaintextCount / initialCount} />
      {!isLocked && (
        <Button
          variant="outline"
          size="medium"
          label={translateMessage('common.continue')}
          isLoading={isSealing}
          onPress={() => sealBatch()}
        />
      )}
    </Card>
  );
}

function KeyActions() {
  const navigation = useNavigation();
  const { isLocked } = useFamilyCipher();
  const { currentCode } = useRecoveryCodes();
  const [isSharing, setIsSharing] = useState(false);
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

function DisableSheet({ onClose }: { onClose: () => void }) {
  const disablePrivateMode = useDisablePrivateMode();
  const form = useForm({ defaultValues: { password: '' } });
  const { submitForm, isSubmitting, error } = useFormSubmission(form, async ({ password }) => {
    await disablePrivateMode.mutateAsync(password);
    onClose();
  });
  return (
    <ConfirmSheet
      title={translateMessage('privateMode.disableTitle')}
      message={translateMessage('privateMode.disableMessage')}
      confirmLabel={translateMessage('privateMode.disableConfirm')}
      isLoading={isSubmitting}
      onConfirm={submitForm}
      onClose={onClose}
    >
      <PasswordField control={form.control} name="password" onSubmitEditing={submitForm} />
      <ErrorNotice error={error} />
    </ConfirmSheet>
  );
}
