import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { type Ref, use, useState } from 'react';
import { TextInput, type TextInputProps, View } from 'react-native';

import { translateMessage } from '@/i18n/translate';
import { useThemeColors, useThemeName } from '@/theme/ThemeScope';

import { IconButton } from './Button';
import { FieldFrame, type FieldFrameProps } from './FieldFrame';
import { FieldFocusContext } from './FormScrollView';
import { Text } from './Text';

const PADDING = 16;
const PREFIX_GAP = 6;
const LAYOUT_CLASS_NAMES = {
  line: 'min-h-14 font-regular text-field',
  multiline: 'min-h-32 font-regular text-row',
  code: 'min-h-16 text-center font-bold text-code',
};

export interface TextFieldProps extends TextInputProps, Omit<FieldFrameProps, 'children'> {
  ref?: Ref<TextInput>;
  /** Shown inside the field before its text, such as a currency symbol. */
  prefix?: string;
  /** Large, centred digits. */
  isCode?: boolean;
  /** Marks an invalid field without its message, which the caller shows in a FieldError. */
  isErrorHidden?: boolean;
  /** Makes the return key "Next", and keeps the keyboard open when it is pressed. */
  onNext?: () => void;
}

export function TextField({
  label,
  hint,
  error,
  prefix,
  isCode,
  isErrorHidden,
  secureTextEntry,
  onNext,
  ...inputProps
}: TextFieldProps) {
  const colors = useThemeColors();
  const isDark = useThemeName() === 'dark';
  const reportFocus = use(FieldFocusContext);
  const [isRevealed, setIsRevealed] = useState(false);
  const [prefixWidth, setPrefixWidth] = useState(0);
  const border = error ? 'border-danger' : 'border-input-border focus:border-primary';
  const layout = LAYOUT_CLASS_NAMES[isCode ? 'code' : inputProps.multiline ? 'multiline' : 'line'];
  return (
    <FieldFrame label={label} hint={hint} error={isErrorHidden ? undefined : error}>
      <View className="justify-center">
        <TextInput
          aria-label={label}
          maxFontSizeMultiplier={isCode ? 1.3 : 2}
          keyboardAppearance={isDark ? 'dark' : 'light'}
          placeholderTextColor={colors.textSecondary}
          secureTextEntry={secureTextEntry && !isRevealed}
          // A revealed password would otherwise be capitalised and corrected.
          {...(secureTextEntry && { autoCapitalize: 'none', autoCorrect: false })}
          {...(onNext && {
            enterKeyHint: 'next',
            submitBehavior: 'submit',
            onSubmitEditing: onNext,
          })}
          textAlignVertical={inputProps.multiline ? 'top' : 'center'}
          className={`rounded-field border bg-surface py-3 text-text ${border} ${layout} ${secureTextEntry ? 'pr-14' : 'pr-4'}`}
          style={{ paddingLeft: PADDING + (prefix ? prefixWidth + PREFIX_GAP : 0) }}
          {...inputProps}
          onFocus={(event) => {
            reportFocus?.(event.target);
            inputProps.onFocus?.(event);
          }}
          onBlur={(event) => {
            reportFocus?.(null);
            inputProps.onBlur?.(event);
          }}
        />
        {prefix && (
          <View
            className="pointer-events-none absolute left-4"
            onLayout={({ nativeEvent }) => setPrefixWidth(nativeEvent.layout.width)}
          >
            <Text variant="rowTitle" tone="secondary">
              {prefix}
            </Text>
          </View>
        )}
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
