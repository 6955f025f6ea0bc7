import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';

import { FieldFrame } from './FieldFrame';
import { IconCircle } from './Icon';
import type { Tint } from './tints';
import { Touchable } from './Touchable';

interface IconPickerProps<Name extends string> {
  label: string;
  appearances: Record<Name, { icon: LucideIcon; tint: Tint }>;
  getOptionLabel: (name: Name) => string;
  value: Name;
  onChange: (name: Name) => void;
}

/** A labelled choice of one icon. */
export function IconPicker<Name extends string>({
  label,
  appearances,
  getOptionLabel,
  value,
  onChange,
}: IconPickerProps<Name>) {
  return (
    <FieldFrame label={label}>
      <View role="radiogroup" aria-label={label} className="flex-row flex-wrap gap-0.5">
        {(Object.keys(appearances) as Name[]).map((name) => (
          <Touchable
            key={name}
            role="radio"
            aria-checked={name === value}
            aria-label={getOptionLabel(name)}
            className={`rounded-full border-[3px] p-0.5 ${name === value ? 'border-primary' : 'border-transparent'}`}
            onPress={() => onChange(name)}
          >
            <IconCircle {...appearances[name]} />
          </Touchable>
        ))}
      </View>
    </FieldFrame>
  );
}
