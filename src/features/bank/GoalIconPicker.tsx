import { View } from 'react-native';

import { translateMessage } from '@/i18n/translate';
import { FieldFrame } from '@/ui/FieldFrame';
import { IconCircle } from '@/ui/Icon';
import { Touchable } from '@/ui/Touchable';

import { GOAL_APPEARANCES } from './appearance';
import type { Goal } from './queries';

const GOAL_ICONS = Object.keys(GOAL_APPEARANCES) as Goal['icon'][];

interface GoalIconPickerProps {
  value: Goal['icon'];
  onChange: (icon: Goal['icon']) => void;
}

export function GoalIconPicker({ value, onChange }: GoalIconPickerProps) {
  const label = translateMessage('goals.icon');
  return (
    <FieldFrame label={label}>
      <View role="radiogroup" aria-label={label} className="flex-row flex-wrap gap-1">
        {GOAL_ICONS.map((icon) => (
          <Touchable
            key={icon}
            role="radio"
            aria-checked={icon === value}
            aria-label={translateMessage(`goals.icon.${icon}`)}
            className={`rounded-full border-[3px] ${icon === value ? 'border-primary' : 'border-transparent'}`}
            onPress={() => onChange(icon)}
          >
            <IconCircle size={48} {...GOAL_APPEARANCES[icon]} />
          </Touchable>
        ))}
      </View>
    </FieldFrame>
  );
}
