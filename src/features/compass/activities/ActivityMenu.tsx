import { useNavigation } from '@react-navigation/native';
import ListChecks from 'lucide-react-native/icons/list-checks';
import MessagesSquare from 'lucide-react-native/icons/messages-square';
import Sparkles from 'lucide-react-native/icons/sparkles';
import Wind from 'lucide-react-native/icons/wind';

import type { Schemas } from '@/api/types';
import { translateMessage } from '@/i18n/translate';
import { Button } from '@/ui/Button';
import { IconCircle } from '@/ui/Icon';
import { Row, RowGroup } from '@/ui/Row';
import { Sheet } from '@/ui/Sheet';

type Activity = Schemas['CompassActivity'];

const ACTIVITIES = {
  breathing: { routeName: 'Breathing', icon: Wind, tint: 'blue' },
  worry_plan: { routeName: 'WorryPlan', icon: ListChecks, tint: 'green' },
  friend_script: { routeName: 'FriendScript', icon: MessagesSquare, tint: 'purple' },
  save_memory: { routeName: 'NewMemory', icon: Sparkles, tint: 'yellow' },
} as const satisfies Record<Activity, object>;

function useOpenActivity() {
  const navigation = useNavigation();
  return (activity: Activity) => {
    const { routeName } = ACTIVITIES[activity];
    if (routeName === 'NewMemory') navigation.navigate(routeName, { kind: 'moment' });
    else navigation.navigate(routeName);
  };
}

export function ActivityButton({ activity }: { activity: Activity }) {
  const openActivity = useOpenActivity();
  return (
    <Button
      size="medium"
      icon={ACTIVITIES[activity].icon}
      label={translateMessage(`activities.${activity}`)}
      onPress={() => openActivity(activity)}
    />
  );
}

export function ActivitySheet({ onClose }: { onClose: () => void }) {
  const openActivity = useOpenActivity();
  return (
    <Sheet title={translateMessage('activities.title')} onClose={onClose}>
      <RowGroup>
        {(Object.keys(ACTIVITIES) as Activity[]).map((activity) => {
          const { icon, tint } = ACTIVITIES[activity];
          return (
            <Row
              key={activity}
              leading={<IconCircle icon={icon} tint={tint} />}
              title={translateMessage(`activities.${activity}`)}
              subtitle={translateMessage(`activities.${activity}.hint`)}
              onPress={() => {
                onClose();
                openActivity(activity);
              }}
            />
          );
        })}
      </RowGroup>
    </Sheet>
  );
}
