import { type Control, useController } from 'react-hook-form';
import { View } from 'react-native';

import { useFamily } from '@/auth/session';
import { translateMessage } from '@/i18n/translate';
import { Avatar } from '@/ui/Avatar';
import { Chip } from '@/ui/Chip';
import { FieldFrame } from '@/ui/FieldFrame';

import { type ChoreFormValues, toggleValue } from './choreForm';

export function AssigneeField({ control }: { control: Control<ChoreFormValues> }) {
  const { children } = useFamily();
  const {
    field: { value: childIds, onChange },
    fieldState,
  } = useController({
    control,
    name: 'childIds',
    rules: { required: translateMessage('chores.editor.childrenError') },
  });
  if (children.length === 1 && childIds.length === 1) return null;
  return (
    <FieldFrame
      label={translateMessage('chores.editor.children')}
      error={fieldState.error?.message}
    >
      <View className="flex-row flex-wrap gap-2">
        {children.map(({ id, name, avatar }) => (
          <Chip
            key={id}
            role="checkbox"
            label={name}
            leading={<Avatar name={avatar} size={26} />}
            isSelected={childIds.includes(id)}
            onPress={() => onChange(toggleValue(childIds, id))}
          />
        ))}
      </View>
    </FieldFrame>
  );
}
