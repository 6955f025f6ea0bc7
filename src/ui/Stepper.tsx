import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { View } from 'react-native';

import { translateMessage } from '@/i18n/translate';

import { IconButton } from './Button';
import { FieldFrame, type FieldFrameProps } from './FieldFrame';
import { Text } from './Text';

interface StepperProps extends Omit<FieldFrameProps, 'children'> {
  value: number;
  minimum: number;
  maximum: number;
  step?: number;
  formatValue?: (value: number) => string;
  onChange: (value: number) => void;
}

export function Stepper({
  value,
  minimum,
  maximum,
  step = 1,
  formatValue = String,
  onChange,
  ...frameProps
}: StepperProps) {
  const { label } = frameProps;
  return (
    <FieldFrame {...frameProps}>
      <View className="flex-row items-center rounded-field border border-input-border bg-surface p-1">
        <IconButton
          icon={Minus}
          label={translateMessage('common.decrease', { label })}
          disabled={value <= minimum}
          onPress={() => onChange(Math.max(minimum, value - step))}
        />
        <Text variant="amountSmall" aria-live="polite" className="flex-1 text-center">
          {formatValue(value)}
        </Text>
        <IconButton
          icon={Plus}
          label={translateMessage('common.increase', { label })}
          disabled={value >= maximum}
          onPress={() => onChange(Math.min(maximum, value + step))}
        />
      </View>
    </FieldFrame>
  );
}
