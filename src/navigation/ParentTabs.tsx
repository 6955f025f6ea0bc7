import CircleCheck from 'lucide-react-native/icons/circle-check';
import Heart from 'lucide-react-native/icons/heart';
import House from 'lucide-react-native/icons/house';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Settings from 'lucide-react-native/icons/settings';

import { ApprovalQueueScreen } from '@/features/approvals/ApprovalQueueScreen';
import { ChoreListScreen } from '@/features/chores/ChoreListScreen';
import { ParentHomeScreen } from '@/features/home/ParentHomeScreen';
import { useParentBadgeCounts } from '@/features/home/queries';
import { SettingsScreen } from '@/features/settings/SettingsScreen';
import type { ParentTabParams } from '@/features/shared/featureDefinition';
import { WellbeingScreen } from '@/features/wellbeing/WellbeingScreen';
import { translateMessage } from '@/i18n/translate';

import { type TabDefinition, TabNavigator } from './TabNavigator';

export function ParentTabs() {
  const { approvalCount, alertCount } = useParentBadgeCounts();
  const tabs: TabDefinition<keyof ParentTabParams>[] = [
    {
      name: 'Home',
      label: translateMessage('tabs.home'),
      icon: House,
      component: ParentHomeScreen,
    },
    {
      name: 'Approvals',
      label: translateMessage('tabs.approvals'),
      icon: CircleCheck,
      component: ApprovalQueueScreen,
      badgeCount: approvalCount,
    },
    {
      name: 'Chores',
      label: translateMessage('tabs.chores'),
      icon: ListChecks,
      component: ChoreListScreen,
    },
    {
      name: 'Wellbeing',
      label: translateMessage('tabs.wellbeing'),
      icon: Heart,
      component: WellbeingScreen,
      badgeCount: alertCount,
    },
    {
      name: 'Settings',
      label: translateMessage('tabs.settings'),
      icon: Settings,
      component: SettingsScreen,
    },
  ];
  return <TabNavigator tabs={tabs} />;
}
