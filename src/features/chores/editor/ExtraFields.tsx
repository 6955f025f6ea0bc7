import { type Control, useController, useWatch } from 'react-hook-form';
import { View } from 'react-native';

import { useFamily } from '@/auth/session';
import { translateMessage } from '@/i18n/translate';
import { ChipGroup } from '@/ui/Chip';
import { FieldFrame } from '@/ui/FieldFrame';
import { Touchable } from '@/ui/Touchable';

import { CHORE_ICON_NAMES, ChoreIcon } from '../ChoreIcon';
import { getChildName, TIMES_OF_DAY } from '../choreText';

import {
  type ChoreFormValues,
  getEffectiveSharing,
  listSharingOptions,
  suggestIcon,
} from './choreForm';

interface FieldProps {
  control: Control<ChoreFormValues>;
}

/** The fields behind "More options". */
export function ExtraFields({ control }: FieldProps) {
  const { value: timeOfDay, onChange } = useController({ control, name: 'timeOfDay' }).field;
  return (
    <>
      <SharingField control={control} />
      <ChipGroup
        label={translateMessage('chores.editor.timeOfDay')}
        options={TIMES_OF_DAY.map((value) => ({
          value,
          label: translateMessage(`chores.time.${value}`),
        }))}
        value={timeOfDay}
        onChange={onChange}
      />
      <IconField control={control} />
    </>
  );
}

function SharingField({ control }: FieldProps) {
  const family = useFamily();
  const { field } = useController({ control, name: 'sharing' });
  const [childIds, recurrence] = useWatch({ control, name: ['childIds', 'recurrence'] });
  const values = { childIds, recurrence, sharing: field.value };
  const options = listSharingOptions(values);
  if (options.length < 2) return null;
  const sharing = getEffectiveSharing(values);
  const names = childIds.map((childId) => getChildName(family, childId)).join(', ');
  return (
    <ChipGroup
      label={translateMessage('chores.editor.sharing')}
      hint={translateMessage(`chores.sharingHint.${sharing}`, { names })}
      options={options.map((value) => ({
        value,
        label: translateMessage(`chores.sharing.${value}`),
      }))}
      value={sharing}
      onChange={field.onChange}
    />
  );
}

function IconField({ control }: FieldProps) {
  const { value, onChange } = useController({ control, name: 'icon' }).field;
  const title = useWatch({ control, name: 'title' });
  const selectedName = value ?? suggestIcon(title);
  const label = translateMessage('chores.editor.icon');
  return (
    <FieldFrame label={label}>
      <View role="radiogroup" aria-label={label} className="flex-row flex-wrap gap-1">
        {CHORE_ICON_NAMES.map((name) => (
          <Touchable
            key={name}
            role="radio"
            aria-checked={name === selectedName}
            aria-label={translateMessage(`chores.icon.${name}`)}
            className={`rounded-full border-[3px] p-0.5 ${name === selectedName ? 'border-primary' : 'border-transparent'}`}
            onPress={() => onChange(name)}
          >
            <ChoreIcon name={name} />
          </Touchable>
        ))}
      </View>
    </FieldFrame>
  );
}
