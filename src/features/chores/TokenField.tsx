import type { Ref } from 'react';
import { type TextInput, View } from 'react-native';

import { fieldLimits } from '@/api/fieldLimits';
import { useFamily } from '@/auth/session';
import { createIntegerRule } from '@/features/shared/formRules';
import { formatNumber } from '@/i18n/numbers';
import { translateMessage } from '@/i18n/translate';
import { Chip } from '@/ui/Chip';
import { TextField } from '@/ui/TextField';

import { describeTokenValue } from './choreText';

const PRESET_COUNTS = [5, 10, 20, 50];

export const validateTokens = createIntegerRule(fieldLimits.ChoreRequest.tokens);

interface TokenFieldProps {
  ref: Ref<TextInput>;
  value: string;
  error?: string;
  onChange: (text: string) => void;
}

/** A number of tokens, typed or picked, with its value at the family's rate. */
export function TokenField({ ref, value, error, onChange }: TokenFieldProps) {
  const family = useFamily();
  const hint = validateTokens(value) ? undefined : describeTokenValue(Number(value), family);
  return (
    <View className="gap-1 pb-1">
      <TextField
        ref={ref}
        label={translateMessage('chores.tokens')}
        value={value}
        hint={hint}
        error={error}
        inputMode="numeric"
        selectTextOnFocus
        onChangeText={onChange}
      />
      <View
        role="radiogroup"
        aria-label={translateMessage('chores.tokenPresets')}
        className="flex-row gap-2"
      >
        {PRESET_COUNTS.map((count) => (
          <View key={count} className="flex-1">
            <Chip
              label={formatNumber(count)}
              accessibilityLabel={translateMessage('common.tokens', { count })}
              isSelected={Number(value) === count}
              onPress={() => onChange(String(count))}
            />
          </View>
        ))}
      </View>
    </View>
  );
}
