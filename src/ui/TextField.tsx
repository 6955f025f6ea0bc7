import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { type Ref, use, useState } from 'react';
import { TextInput, type TextInputProps, View } from 'react-native';

import { translateMessage } from '@/i18n/translate';
import { useThemeColors, useThemeName } from '@/theme/ThemeScope';

import { IconButton } from './Button';
import { FieldFrame, type FieldFrameProps } from './FieldFrame';
import { FieldFocusContext } from './FormScrollView';

export type TextFieldProps = TextInputProps &
  Omit<FieldFrameProps, 'children'> & { ref?: Ref<TextInput> };

export function TextField({ label, hint, error, secureTextEntry, ...inputProps }: TextFieldProps) {
  const colors = useThemeColors();
  const isDark = useThemeName() === 'dark';
  const recordFocus = use(FieldFocusContext);
  const [isRevealed, setIsRevealed] = useState(false);
  const border = error ? 'border-danger' : 'border-input-border focus:border-primary';
  return (
    <FieldFrame label={label} hint={hint} error={error}>
      <View className="justify-center">
        <TextInput
          aria-label={label}
          maxFontSizeMultiplier={2}
          keyboardAppearance={isDark ? 'dark' : 'light'}
          placeholderTextColor={colors.textSecondary}
          secureTextEntry={secureTextEntry && !isRevealed}
          // A revealed password would otherwise be capitalised and corrected.
          {...(secureTextEntry && { autoCapitalize: 'none', autoCorrect: false })}
          textAlignVertical={inputProps.multiline ? 'top' : 'center'}
          className={`rounded-field border bg-surface py-3 pl-4 font-regular text-text ${border} ${inputProps.multiline ? 'min-h-32 text-row' : 'min-h-14 text-field'} ${secureTextEntry ? 'pr-14' : 'pr-4'}`}
          {...inputProps}
          onFocus={(event) => {
            recordFocus?.(event.target);
            inputProps.onFocus?.(event);
          }}
        />
        {secureTextEntry && (
          <View className="absolute right-1">
            <IconButton
              variant="plain"
              icon={isRevealed ? EyeOff : Eye}
              label={translateMessage(isRevealed ? 'common.hidePassword' : 'common.showPassword')}
              onPress={() => setIsRevealed(!isRevealed)}
            />
          </View>
        )}
      </View>
    </FieldFrame>
  );
}
