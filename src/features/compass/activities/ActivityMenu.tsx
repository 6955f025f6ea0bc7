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

export function ActivityButton({ activity }: { activity: Activity }) {
  const navigation = useNavigation();
  const { routeName, icon } = ACTIVITIES[activity];
  return (
    <Button
      size="medium"
      icon={icon}
      label={translateMessage(`activities.${activity}`)}
      onPress={() => navigation.navigate(routeName)}
    />
  );
}

export function ActivitySheet({ onClose }: { onClose: () => void }) {
  const navigation = useNavigation();
  return (
    <Sheet title={translateMessage('activities.title')} onClose={onClose}>
      <RowGroup>
        {(Object.keys(ACTIVITIES) as Activity[]).map((activity) => {
          const { routeName, icon, tint } = ACTIVITIES[activity];
          return (
            <Row
              key={activity}
              leading={<IconCircle icon={icon} tint={tint} />}
              title={translateMessage(`activities.${activity}`)}
              subtitle={translateMessage(`activities.${activity}.hint`)}
              onPress={() => {
                onClose();
                navigation.navigate(routeName);
              }}
            />
          );
        })}
      </RowGroup>
    </Sheet>
  );
}
