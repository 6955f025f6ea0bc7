import { StackActions, useNavigation } from '@react-navigation/native';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Smartphone from 'lucide-react-native/icons/smartphone';
import { useEffect } from 'react';

import { useSocketEvent } from '@/api/connection';
import type { Schemas } from '@/api/types';
import { useProfileStore } from '@/auth/profileHooks';
import { useFamily } from '@/auth/session';
import { useChild } from '@/features/shared/children';
import type { ScreenProps } from '@/features/shared/featureDefinition';
import { NotFoundScreen } from '@/features/shared/NotFoundScreen';
import { NumberedSteps } from '@/features/shared/NumberedSteps';
import { QueryBoundary } from '@/features/shared/QueryBoundary';
import { translateMessage } from '@/i18n/translate';
import { IconButton } from '@/ui/Button';
import { Card } from '@/ui/Card';
import { IconCircle } from '@/ui/Icon';
import { Row } from '@/ui/Row';
import { Screen } from '@/ui/Screen';
import { Skeleton } from '@/ui/Skeleton';
import { showToast } from '@/ui/Toast';

import { ConsentForm } from './ConsentForm';
import { PairingCodeCard } from './PairingCodeCard';
import { setPairingHandover } from './pairingHandover';
import { useCreatePairingCode } from './queries';

const STEP_NAMES = ['open', 'tap', 'type'] as const;

export function PairDeviceScreen({ route }: ScreenProps<'PairDevice'>) {
  const family = useFamily();
  const child = useChild(route.params.childId);
  if (!child) return <NotFoundScreen />;
  return family.consentedAt ? <Pairing child={child} /> : <ConsentForm childName={child.name} />;
}

function Pairing({ child }: { child: Schemas['ChildSummary'] }) {
  const navigation = useNavigation();
  const { mutate: createCode, data: pairing, error, isPending } = useCreatePairingCode();
  const profileStore = useProfileStore();
  const { privateMode } = useFamily();

  useEffect(() => createCode(child.id), [createCode, child.id]);
  useSocketEvent<{ childId: string }>('device.paired', ({ childId }) => {
    if (childId !== child.id) return;
    showToast(translateMessage('pairing.done', { name: child.name }));
    if (privateMode)
      navigation.dispatch(StackActions.replace('PrivateMode', { isSharingKey: true }));
    else navigation.goBack();
  });

  // The code is renewed, since the one on screen may have expired. The parent's profile then locks,
  // because the child holds the phone from the PIN screen on.
  function sharePhone(): void {
    createCode(child.id, {
      onSuccess: ({ code }) => {
        setPairingHandover({ child, code });
        void profileStore.activateProfile(null);
      },
    });
  }

  const refetch = () => createCode(child.id);
  return (
    <Screen
      title={translateMessage('pairing.title')}
      headerAction={
        pairing && (
          <IconButton
            icon={RefreshCw}
            label={translateMessage('pairing.replaceCode')}
            onPress={refetch}
          />
        )
      }
    >
      <QueryBoundary
        query={{ data: pairing, error, isFetching: isPending, isPaused: false, refetch }}
        fallback={<Skeleton heights={[220, 140, 80]} />}
      >
        {(loadedPairing) => (
          <>
            <PairingCodeCard child={child} pairing={loadedPairing} onRenew={refetch} />
            <Card>
              <NumberedSteps
                steps={STEP_NAMES.map((step) => translateMessage(`pairing.step.${step}`))}
              />
            </Card>
            <Card>
              <Row
                leading={<IconCircle icon={Smartphone} />}
                title={translateMessage('pairing.sharePhone')}
                subtitle={translateMessage('pairing.sharePhoneDetail')}
                onPress={sharePhone}
              />
            </Card>
          </>
        )}
      </QueryBoundary>
    </Screen>
  );
}
