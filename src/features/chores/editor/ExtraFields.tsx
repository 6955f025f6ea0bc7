import { type Control, useController, useWatch } from 'react-hook-form';

import { useFamily } from '@/auth/session';
import { getChildName } from '@/features/shared/children';
import { translateMessage } from '@/i18n/translate';
import { ChipGroup } from '@/ui/Chip';
import { IconPicker } from '@/ui/IconPicker';

import { CHORE_ICONS } from '../ChoreIcon';
import { TIMES_OF_DAY } from '../choreText';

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
        layout="twoColumns"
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
      layout="stretch"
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
  return (
    <IconPicker
      label={translateMessage('chores.editor.icon')}
      appearances={CHORE_ICONS}
      getOptionLabel={(name) => translateMessage(`chores.icon.${name}`)}
      value={value ?? suggestIcon(title)}
      onChange={onChange}
    />
  );
}
