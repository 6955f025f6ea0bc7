import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon } from './Icon';
import { Text } from './Text';
import { useAnnouncement } from './useAnnouncement';

export interface FieldFrameProps {
  label: string;
  hint?: string;
  error?: string;
  children: ReactNode;
}

/** The label above a control, and its hint or error below. */
export function FieldFrame({ label, hint, error, children }: FieldFrameProps) {
  useAnnouncement(error && `${label}: ${error}`);
  return (
    <View className="gap-2 pb-1">
      <Text variant="label">{label}</Text>
      {children}
      {error ? (
        <View role="alert" aria-live="polite" className="flex-row items-center gap-1.5">
          <Icon icon={CircleAlert} size={16} color="danger" />
          <Text variant="secondary" tone="danger" className="flex-1">
            {error}
          </Text>
        </View>
      ) : (
        hint !== undefined && <Text variant="secondary">{hint}</Text>
      )}
    </View>
  );
}
