import Compass from 'lucide-react-native/icons/compass';
import House from 'lucide-react-native/icons/house';
import PiggyBank from 'lucide-react-native/icons/piggy-bank';
import Sparkles from 'lucide-react-native/icons/sparkles';
import Store from 'lucide-react-native/icons/store';

import { KidBankScreen } from '@/features/bank/KidBankScreen';
import { BusinessScreen } from '@/features/business/BusinessScreen';
import { CompassScreen } from '@/features/compass/CompassScreen';
import { ChildHomeScreen } from '@/features/home/ChildHomeScreen';
import { MemoryJarScreen } from '@/features/memories/MemoryJarScreen';
import type { ChildTabParams } from '@/features/shared/featureDefinition';
import { translateMessage } from '@/i18n/translate';

import { type TabDefinition, TabNavigator } from './TabNavigator';

const TABS: TabDefinition<keyof ChildTabParams>[] = [
  { name: 'Today', label: translateMessage('tabs.today'), icon: House, component: ChildHomeScreen },
  { name: 'Bank', label: translateMessage('tabs.bank'), icon: PiggyBank, component: KidBankScreen },
  {
    name: 'Business',
    label: translateMessage('tabs.business'),
    icon: Store,
    component: BusinessScreen,
  },
  {
    name: 'Compass',
    label: translateMessage('tabs.compass'),
    icon: Compass,
    component: CompassScreen,
  },
  { name: 'Jar', label: translateMessage('tabs.jar'), icon: Sparkles, component: MemoryJarScreen },
];

export function ChildTabs() {
  return <TabNavigator tabs={TABS} />;
}
