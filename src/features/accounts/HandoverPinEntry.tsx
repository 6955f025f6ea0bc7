import { translateMessage } from '@/i18n/translate';
import { Avatar } from '@/ui/Avatar';
import { Screen } from '@/ui/Screen';

import { type PairingHandover, setPairingHandover } from './pairingHandover';
import { PinEntry } from './PinEntry';
import { useClaimPairingCode } from './queries';

/** A child's first PIN entry on a parent's phone. The parent's profile is already locked. */
export function HandoverPinEntry({ child, code }: PairingHandover) {
  const claimCode = useClaimPairingCode();

  async function submitPin(pin: string): Promise<void> {
    await claimCode.mutateAsync({ code, pin });
    setPairingHandover(null);
  }

  return (
    <Screen onBack={() => setPairingHandover(null)}>
      <PinEntry
        title={translateMessage('profiles.greeting', { name: child.name })}
        illustration={<Avatar name={child.avatar} size={104} />}
        onSubmit={submitPin}
      />
    </Screen>
  );
}
