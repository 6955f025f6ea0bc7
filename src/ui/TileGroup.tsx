import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';

import { FieldFrame } from './FieldFrame';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { useIsTextLarge } from './useIsTextLarge';

interface TileGroupProps<Value> {
  label: string;
  options: { value: Value; label: string; icon: LucideIcon; detail?: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

/** A labelled choice of one among two or three large tiles. */
export function TileGroup<Value extends string>({
  label,
  options,
  value,
  onChange,
}: TileGroupProps<Value>) {
  const isStacked = useIsTextLarge();
  return (
    <FieldFrame label={label}>
      <View role="radiogroup" aria-label={label} className={`gap-2 ${isStacked ? '' : 'flex-row'}`}>
        {options.map((option) => (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={option.value === value}
            className={`items-center gap-1 rounded-field bg-surface ${isStacked ? '' : 'flex-1'} ${option.value === value ? 'border-[3px] border-primary px-0.5 py-2.5' : 'border border-border px-1 py-3'}`}
            onPress={() => onChange(option.value)}
          >
            <Icon icon={option.icon} size={24} />
            <Text variant="label" className="text-center">
              {option.label}
            </Text>
            {option.detail && (
              <Text variant="secondary" className="text-center">
                {option.detail}
              </Text>
            )}
          </Touchable>
        ))}
      </View>
    </FieldFrame>
  );
}
