import BellRing from 'lucide-react-native/icons/bell-ring';
import Eye from 'lucide-react-native/icons/eye';
import KeyRound from 'lucide-react-native/icons/key-round';
import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';

import { translateMessage } from '@/i18n/translate';
import { IconCircle } from '@/ui/Icon';
import { Row, RowGroup } from '@/ui/Row';

const POINTS = [
  { name: 'covered', icon: LockKeyhole, tint: 'purple' },
  { name: 'alerts', icon: BellRing, tint: 'green' },
  { name: 'notCovered', icon: Eye, tint: 'blue' },
  { name: 'recovery', icon: KeyRound, tint: 'yellow' },
] as const;

export function CoverageList() {
  return (
    <RowGroup>
      {POINTS.map(({ name, icon, tint }) => (
        <Row
          key={name}
          leading={<IconCircle icon={icon} tint={tint} />}
          title={translateMessage(`privateMode.${name}`)}
          subtitle={translateMessage(`privateMode.${name}Detail`)}
        />
      ))}
    </RowGroup>
  );
}
