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
  return (
    <View className="gap-2 pb-1">
      <Text variant="label">{label}</Text>
      {children}
      {error ? (
        <FieldError label={label} message={error} />
      ) : (
        hint !== undefined && <Text variant="secondary">{hint}</Text>
      )}
    </View>
  );
}

/** Screen readers announce `message` after the field's `label`. */
export function FieldError({ label, message }: { label: string; message: string }) {
  useAnnouncement(`${label}: ${message}`);
  return (
    <View role="alert" aria-live="polite" className="flex-row items-center gap-1.5">
      <Icon icon={CircleAlert} size={16} color="danger" />
      <Text variant="secondary" tone="danger" className="min-w-0 flex-1">
        {message}
      </Text>
    </View>
  );
}
