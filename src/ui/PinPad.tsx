import Delete from 'lucide-react-native/icons/delete';
import { View } from 'react-native';

import { translateMessage } from '@/i18n/translate';

import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

export const PIN_LENGTH = 4;

const DIGIT_ROWS = ['123', '456', '789'];

interface PinPadProps {
  value: string;
  onChange: (value: string) => void;
  disabled?: boolean;
  /** Smaller keys, so that all four rows fit a short window. */
  isCompact?: boolean;
}

export function PinPad({ value, onChange, disabled, isCompact }: PinPadProps) {
  const keyClassName = `items-center justify-center rounded-full ${isCompact ? 'h-16 w-16' : 'h-[76px] w-[76px]'}`;
  const renderDigit = (digit: string) => (
    <Touchable
      key={digit}
      disabled={disabled}
      className={`${keyClassName} border border-border bg-surface`}
      onPress={() => onChange(value + digit)}
    >
      <Text variant="amountLarge" maxFontSizeMultiplier={1.4}>
        {digit}
      </Text>
    </Touchable>
  );
  return (
    <View className={`items-center ${isCompact ? 'gap-2.5' : 'gap-3.5'}`}>
      <View
        accessible
        role="img"
        aria-label={translateMessage('common.digitProgress', {
          typed: value.length,
          total: PIN_LENGTH,
        })}
        className="flex-row gap-4 pb-4 pt-2"
      >
        {Array.from({ length: PIN_LENGTH }, (_, index) => (
          <View
            key={index}
            className={`h-5 w-5 rounded-full border-2 border-primary ${index < value.length ? 'bg-primary' : 'bg-transparent'}`}
          />
        ))}
      </View>
      {DIGIT_ROWS.map((digits) => (
        <View key={digits} className="flex-row gap-6">
          {[...digits].map(renderDigit)}
        </View>
      ))}
      <View className="flex-row gap-6">
        <View className={keyClassName} />
        {renderDigit('0')}
        <Touchable
          aria-label={translateMessage('common.deleteDigit')}
          disabled={disabled}
          className={keyClassName}
          onPress={() => onChange(value.slice(0, -1))}
        >
          <Icon icon={Delete} size={28} />
        </Touchable>
      </View>
    </View>
  );
}
