import { useNavigation } from '@react-navigation/native';
import { NotificationFeedbackType, notificationAsync } from 'expo-haptics';
import X from 'lucide-react-native/icons/x';
import { useEffect, useState } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useSocketEvent } from '@/api/connection';
import { useChild } from '@/features/shared/children';
import { translateMessage } from '@/i18n/translate';
import { Avatar } from '@/ui/Avatar';
import { IconButton } from '@/ui/Button';
import { Card } from '@/ui/Card';
import { Row } from '@/ui/Row';

import { ParentTapRouter } from './notificationTaps';
import { PushPermissionSheet } from './PushPrompts';

const BANNER_DURATION_MILLISECONDS = 12_000;

interface AlertCreatedEvent {
  alertId: string;
  childId: string;
}

export function ParentAlertOverlay() {
  const [event, setEvent] = useState<AlertCreatedEvent | null>(null);
  useSocketEvent<AlertCreatedEvent>('alert.created', setEvent);
  useEffect(() => {
    if (!event) return;
    void notificationAsync(NotificationFeedbackType.Warning);
    AccessibilityInfo.announceForAccessibility(translateMessage('alerts.announcement'));
    const timer = setTimeout(() => setEvent(null), BANNER_DURATION_MILLISECONDS);
    return () => clearTimeout(timer);
  }, [event]);

  return (
    <>
      <ParentTapRouter />
      <PushPermissionSheet />
      {event && <AlertBanner {...event} onClose={() => setEvent(null)} />}
    </>
  );
}

function AlertBanner({ alertId, childId, onClose }: AlertCreatedEvent & { onClose: () => void }) {
  const navigation = useNavigation();
  const child = useChild(childId);
  const { top } = useSafeAreaInsets();
  if (!child) return null;
  return (
    <View
      testID="alert-banner"
      className="absolute w-full max-w-content self-center px-3"
      style={{ top: top + 4 }}
    >
      <Card tint="primary">
        <Row
          tone="onPrimary"
          leading={<Avatar name={child.avatar} />}
          title={translateMessage('alerts.title.urgent_message', { name: child.name })}
          subtitle={translateMessage('alerts.bannerHint')}
          trailing={
            <IconButton icon={X} label={translateMessage('common.close')} onPress={onClose} />
          }
          onPress={() => {
            onClose();
            navigation.navigate('Alert', { alertId });
          }}
        />
      </Card>
    </View>
  );
}
