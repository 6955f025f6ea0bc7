import { useNavigation } from '@react-navigation/native';
import Compass from 'lucide-react-native/icons/compass';
import KeyRound from 'lucide-react-native/icons/key-round';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Smartphone from 'lucide-react-native/icons/smartphone';
import { useState } from 'react';
import { useForm } from 'react-hook-form';

import type { Schemas } from '@/api/types';
import { useResetPin } from '@/features/accounts/queries';
import { PinField } from '@/features/families/ChildFields';
import { useSetCompassAccess } from '@/features/families/queries';
import { ErrorNotice } from '@/features/shared/ErrorNotice';
import { SubmitButton } from '@/features/shared/SubmitButton';
import { useFormSubmission } from '@/features/shared/useFormSubmission';
import { useWriteRestriction } from '@/features/shared/WriteButton';
import { translateMessage } from '@/i18n/translate';
import { IconCircle } from '@/ui/Icon';
import { Row, RowGroup, SwitchRow } from '@/ui/Row';
import { Sheet } from '@/ui/Sheet';
import { Text } from '@/ui/Text';
import { showToast } from '@/ui/Toast';

type Child = Schemas['ChildProfile'];

export function ChildAccessRows({ child }: { child: Child }) {
  const navigation = useNavigation();
  const restriction = useWriteRestriction();
  const setCompassAccess = useSetCompassAccess(child.id);
  const [isResettingPin, setIsResettingPin] = useState(false);
  return (
    <>
      <RowGroup>
        <SwitchRow
          leading={<IconCircle icon={Compass} tint="purple" />}
          title={translateMessage('tabs.compass')}
          subtitle={
            restriction ??
            translateMessage(child.isCompassEnabled ? 'settings.compassOn' : 'settings.compassOff')
          }
          value={setCompassAccess.isPending ? setCompassAccess.variables : child.isCompassEnabled}
          disabled={restriction !== null}
          onChange={(isEnabled) => setCompassAccess.mutate(isEnabled)}
        />
        <Row
          leading={<IconCircle icon={KeyRound} tint="yellow" />}
          title={translateMessage('settings.pin.title')}
          onPress={() => setIsResettingPin(true)}
        />
        <Row
          leading={<IconCircle icon={Smartphone} />}
          title={translateMessage('devices.pair')}
          onPress={() => navigation.navigate('PairDevice', { childId: child.id })}
        />
        <Row
          leading={<IconCircle icon={ShieldCheck} tint="green" />}
          title={translateMessage('settings.childData')}
          onPress={() => navigation.navigate('Privacy')}
        />
      </RowGroup>
      <ErrorNotice error={setCompassAccess.error} />
      {isResettingPin && <PinResetSheet child={child} onClose={() => setIsResettingPin(false)} />}
    </>
  );
}

function PinResetSheet({ child: { id, name }, onClose }: { child: Child; onClose: () => void }) {
  const resetPin = useResetPin(id);
  const form = useForm({ defaultValues: { pin: '' } });
  const submission = useFormSubmission(form, async (values) => {
    await resetPin.mutateAsync(values);
    showToast(translateMessage('settings.pin.done', { name }));
    onClose();
  });
  return (
    <Sheet title={translateMessage('settings.pin.title')} onClose={onClose}>
      <Text tone="secondary">{translateMessage('settings.pin.explanation', { name })}</Text>
      <PinField autoFocus control={form.control} name="pin" />
      <SubmitButton
        worksWhenLapsed
        label={translateMessage('settings.pin.submit')}
        submission={submission}
      />
    </Sheet>
  );
}
