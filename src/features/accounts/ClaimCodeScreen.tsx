import Hash from 'lucide-react-native/icons/hash';
import KeyRound from 'lucide-react-native/icons/key-round';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { useState } from 'react';
import { useForm } from 'react-hook-form';

import { translateMessage } from '@/i18n/translate';
import { Button } from '@/ui/Button';
import { IconCircle } from '@/ui/Icon';
import { Screen } from '@/ui/Screen';

import { CodeField } from './AccountFields';
import { FormIntroduction } from './FormIntroduction';
import { PinEntry } from './PinEntry';
import { useClaimPairingCode } from './queries';

export function ClaimCodeScreen() {
  const claimCode = useClaimPairingCode();
  const [code, setCode] = useState<string | null>(null);
  const form = useForm({ defaultValues: { code: '' } });
  const submitCode = () => void form.handleSubmit((values) => setCode(values.code))();

  if (code !== null) {
    return (
      <Screen onBack={() => setCode(null)}>
        <PinEntry
          title={translateMessage('claim.pinTitle')}
          illustration={<IconCircle icon={KeyRound} tint="yellow" size={104} />}
          onSubmit={(pin) => claimCode.mutateAsync({ code, pin })}
        />
      </Screen>
    );
  }
  return (
    <Screen
      title={translateMessage('claim.title')}
      footer={<Button label={translateMessage('common.continue')} onPress={submitCode} />}
    >
      <FormIntroduction
        icons={[Smartphone, Hash, Sparkles]}
        message={translateMessage('claim.explanation')}
      />
      <CodeField
        control={form.control}
        name="code"
        onComplete={submitCode}
        onSubmitEditing={submitCode}
      />
    </Screen>
  );
}
