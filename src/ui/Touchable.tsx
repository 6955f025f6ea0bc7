import { selectionAsync } from 'expo-haptics';
import { Pressable, type PressableProps } from 'react-native';

export type TouchableProps = Omit<PressableProps, 'onPress'> & { onPress: () => void };

/** The base of every control: a role, a 48-point target, a pressed state and a haptic. */
export function Touchable({ onPress, className = '', disabled, ...props }: TouchableProps) {
  return (
    <Pressable
      role="button"
      disabled={disabled}
      className={`min-h-12 min-w-12 active:opacity-70 ${disabled ? 'opacity-50' : ''} ${className}`}
      onPress={() => {
        void selectionAsync();
        onPress();
      }}
      {...props}
    />
  );
}
