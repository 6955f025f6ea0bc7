import BellRing from 'lucide-react-native/icons/bell-ring';
import Eye from 'lucide-react-native/icons/eye';
import KeyRound from 'lucide-react-native/icons/key-round';
import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import TabletSmartphone from 'lucide-react-native/icons/tablet-smartphone';

import { translateMessage } from '@/i18n/translate';
import { IconList } from '@/ui/IconList';

const POINTS = [
  { name: 'covered', icon: LockKeyhole, tint: 'purple' },
  { name: 'alerts', icon: BellRing, tint: 'green' },
  { name: 'notCovered', icon: Eye, tint: 'blue' },
  { name: 'devices', icon: TabletSmartphone, tint: 'orange' },
  { name: 'recovery', icon: KeyRound, tint: 'yellow' },
] as const;

export function CoverageList() {
  const items = POINTS.map(({ name, ...appearance }) => ({
    ...appearance,
    title: translateMessage(`privateMode.${name}`),
    text: translateMessage(`privateMode.${name}Detail`),
  }));
  return <IconList items={items} />;
}
