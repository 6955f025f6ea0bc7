import { StackActions, useNavigation } from '@react-navigation/native';
import Smartphone from 'lucide-react-native/icons/smartphone';
import { useEffect } from 'react';
import { View } from 'react-native';

import { useSocketEvent } from '@/api/connection';
import type { Schemas } from '@/api/types';
import { useProfileStore } from '@/auth/profileHooks';
import { useCurrentTime, useFamily } from '@/auth/session';
import type { ScreenProps } from '@/features/shared/featureDefinition';
import { QueryBoundary } from '@/features/shared/QueryBoundary';
import { translateMessage } from '@/i18n/translate';
import { Avatar } from '@/ui/Avatar';
import { Button } from '@/ui/Button';
import { Card } from '@/ui/Card';
import { IconCircle } from '@/ui/Icon';
import { Row } from '@/ui/Row';
import { Screen } from '@/ui/Screen';
import { Skeleton } from '@/ui/Skeleton';
import { Text } from '@/ui/Text';
import { showToast } from '@/ui/Toast';

import { ConsentForm } from './ConsentForm';
import { setPairingHandover } from './pairingHandover';
import { useCreatePairingCode } from './queries';

type Child = Schemas['ChildSummary'];

export function PairDeviceScreen({ route }: ScreenProps<'PairDevice'>) {
  const family = useFamily();
  const child = family.children.find(({ id }) => id === route.params.childId);
  if (!child) return <Screen title={translateMessage('errors.not_found')}>{null}</Screen>;
  return family.consentedAt ? <Pairing child={child} /> : <ConsentForm childName={child.name} />;
}

function Pairing({ child }: { child: Child }) {
  const navigation = useNavigation();
  const { mutate: createCode, data: pairing, error, isPending } = useCreatePairingCode();
  const profileStore = useProfileStore();
  const { privateMode } = useFamily();
  const { name } = child;

  useEffect(() => createCode(child.id), [createCode, child.id]);
  useSocketEvent<{ childId: string }>('device.paired', ({ childId }) => {
    if (childId !== child.id) return;
    showToast(translateMessage('pairing.done', { name }));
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
    <Screen title={translateMessage('pairing.title')}>
      <QueryBoundary
        query={{ data: pairing, error, isFetching: isPending, isPaused: false, refetch }}
        fallback={<Skeleton heights={[280, 72]} />}
      >
        {(loadedPairing) => (
          <>
            <PairingCodeCard child={child} pairing={loadedPairing} />
            <Card>
              <Row
                leading={<IconCircle icon={Smartphone} />}
                title={translateMessage('pairing.sharePhone')}
                subtitle={translateMessage('pairing.sharePhoneDetail', { name })}
                onPress={sharePhone}
              />
            </Card>
            <Button variant="link" label={translateMessage('pairing.newCode')} onPress={refetch} />
          </>
        )}
      </QueryBoundary>
    </Screen>
  );
}

function PairingCodeCard({
  child,
  pairing,
}: {
  child: Child;
  pairing: Schemas['PairingCodeResponse'];
}) {
  const remainingSeconds = Math.floor(
    (Date.parse(pairing.expiresAt) - useCurrentTime(1000)) / 1000,
  );
  const time = `${Math.floor(remainingSeconds / 60)}:${String(remainingSeconds % 60).padStart(2, '0')}`;
  return (
    <Card tint="yellow" className="items-center">
      <Avatar name={child.avatar} size={72} />
      <Text variant="heading" className="text-center">
        {translateMessage('pairing.heading', { name: child.name })}
      </Text>
      {remainingSeconds > 0 ? (
        <View className="items-center">
          <Text
            variant="amountHero"
            maxFontSizeMultiplier={1}
            testID="pairing-code"
          >{`${pairing.code.slice(0, 3)} ${pairing.code.slice(3)}`}</Text>
          <Text variant="secondary" className="text-center">
            {translateMessage('pairing.expiry', { time })}
          </Text>
        </View>
      ) : (
        <Text variant="rowTitle" tone="danger">
          {translateMessage('pairing.expired')}
        </Text>
      )}
      <Text className="text-center">{translateMessage('pairing.steps', { name: child.name })}</Text>
    </Card>
  );
}
