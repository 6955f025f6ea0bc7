import type { LucideIcon } from 'lucide-react-native';
import { Keyboard } from 'react-native';

import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface FieldButtonProps {
  label: string;
  text: string;
  icon: LucideIcon;
  disabled?: boolean;
  onPress: () => void;
}

/** Looks like a text field, and opens a picker in place of the keyboard. */
export function FieldButton({ label, text, icon, disabled, onPress }: FieldButtonProps) {
  return (
    <Touchable
      aria-label={`${label}: ${text}`}
      disabled={disabled}
      className="flex-row items-center gap-2 rounded-field border border-input-border bg-surface p-4"
      onPress={() => {
        Keyboard.dismiss();
        onPress();
      }}
    >
      <Text className="flex-1">{text}</Text>
      <Icon icon={icon} size={20} />
    </Touchable>
  );
}
