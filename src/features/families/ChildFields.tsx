import { randomUUID } from 'expo-crypto';
import { type Control, Controller, type FieldPath, type FieldValues } from 'react-hook-form';
import { View } from 'react-native';

import { fieldLimits } from '@/api/fieldLimits';
import type { Schemas } from '@/api/types';
import { FormField } from '@/features/shared/FormField';
import { createTextRule } from '@/features/shared/formRules';
import { translateMessage } from '@/i18n/translate';
import { Avatar, AVATAR_NAMES, type AvatarName } from '@/ui/Avatar';
import { FieldFrame } from '@/ui/FieldFrame';
import { PIN_LENGTH } from '@/ui/PinPad';
import { Stepper } from '@/ui/Stepper';
import { Touchable } from '@/ui/Touchable';

export interface ChildrenFormValues {
  children: Schemas['NewChildRequest'][];
}

const MIN_AGE = 7;
const MAX_AGE = 16;
const DEFAULT_AGE = 9;

export function createDefaultChild(siblings: { avatar: AvatarName }[]): Schemas['NewChildRequest'] {
  const avatar =
    AVATAR_NAMES.find((name) => siblings.every((sibling) => sibling.avatar !== name)) ?? 'fox';
  return {
    id: randomUUID(),
    name: '',
    birthYear: new Date().getFullYear() - DEFAULT_AGE,
    avatar,
    pin: '',
  };
}

function validatePin(text: string): string | undefined {
  return /^\d{4}$/.test(text) ? undefined : translateMessage('child.pinError');
}

export function PinField<Values extends FieldValues>(props: {
  control: Control<Values>;
  name: FieldPath<Values>;
  autoFocus?: boolean;
}) {
  return (
    <FormField
      label={translateMessage('child.pin')}
      hint={translateMessage('child.pinHint')}
      rule={validatePin}
      inputMode="numeric"
      maxLength={PIN_LENGTH}
      autoComplete="off"
      {...props}
    />
  );
}

interface ChildFieldsProps {
  control: Control<ChildrenFormValues>;
  index: number;
  hasPin?: boolean;
}

export function ChildFields({ control, index, hasPin = true }: ChildFieldsProps) {
  return (
    <>
      <FormField
        control={control}
        name={`children.${index}.name`}
        label={translateMessage('child.name')}
        rule={createTextRule(fieldLimits.NewChildRequest.name)}
        autoCapitalize="words"
      />
      <Controller
        control={control}
        name={`children.${index}.birthYear`}
        render={({ field: { value, onChange } }) => (
          <BirthYearField value={value} onChange={onChange} />
        )}
      />
      <Controller
        control={control}
        name={`children.${index}.avatar`}
        render={({ field: { value, onChange } }) => (
          <AvatarField value={value} onChange={onChange} />
        )}
      />
      {hasPin && <PinField control={control} name={`children.${index}.pin`} />}
    </>
  );
}

function BirthYearField({ value, onChange }: { value: number; onChange: (year: number) => void }) {
  const currentYear = new Date().getFullYear();
  return (
    <Stepper
      label={translateMessage('child.age')}
      minimum={MIN_AGE}
      maximum={MAX_AGE}
      formatValue={(age) => translateMessage('child.ageValue', { age, year: currentYear - age })}
      value={currentYear - value}
      onChange={(age) => onChange(currentYear - Math.min(age, MAX_AGE))}
    />
  );
}

function AvatarField({
  value,
  onChange,
}: {
  value: AvatarName;
  onChange: (avatar: AvatarName) => void;
}) {
  const label = translateMessage('child.avatar');
  return (
    <FieldFrame label={label}>
      <View role="radiogroup" aria-label={label} className="flex-row flex-wrap gap-y-1">
        {AVATAR_NAMES.map((name) => (
          <Touchable
            key={name}
            role="radio"
            aria-checked={name === value}
            aria-label={translateMessage(`child.avatar.${name}`)}
            className="w-1/4 items-center"
            onPress={() => onChange(name)}
          >
            <View
              className={`rounded-full border-[3px] p-0.5 ${name === value ? 'border-primary' : 'border-transparent'}`}
            >
              <Avatar name={name} size={56} />
            </View>
          </Touchable>
        ))}
      </View>
    </FieldFrame>
  );
}
