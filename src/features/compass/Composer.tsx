import { useNavigation } from '@react-navigation/native';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import KeyRound from 'lucide-react-native/icons/key-round';
import { type ReactNode, useState } from 'react';
import { TextInput, View } from 'react-native';

import { useFamilyCipher } from '@/auth/familyCipher';
import { createTextRule } from '@/features/shared/formRules';
import { translateMessage } from '@/i18n/translate';
import { useThemeColors, useThemeName } from '@/theme/ThemeScope';
import { IconButton } from '@/ui/Button';
import { Notice } from '@/ui/Notice';
import { Touchable } from '@/ui/Touchable';

import { MESSAGE_LIMITS, sanitizeText } from './transcript';

const validateMessage = createTextRule(MESSAGE_LIMITS);

interface ComposerProps {
  /** Why sending is unavailable, in the child's words. */
  restriction: string | null;
  isReady: boolean;
  leading: ReactNode;
  onSend: (text: string) => void;
}

export function Composer({ restriction, isReady, leading, onSend }: ComposerProps) {
  const navigation = useNavigation();
  const colors = useThemeColors();
  const themeName = useThemeName();
  const { isLocked } = useFamilyCipher();
  const [draft, setDraft] = useState('');
  const [isFocused, setIsFocused] = useState(false);
  const text = sanitizeText(draft);
  const error = validateMessage(text);
  const isAvailable = isReady && restriction === null;
  const canSend = isAvailable && text !== '' && !error;
  // A reconnection must not close the keyboard in the middle of a sentence.
  const isEditable = isAvailable || isFocused;

  function sendDraft(): void {
    if (!canSend) return;
    onSend(text);
    setDraft('');
  }

  return (
    <>
      {restriction && <Notice isPinned variant="warning" message={restriction} />}
      {error && <Notice isPinned variant="error" message={error} />}
      {isLocked && isAvailable && !isFocused && (
        <Touchable onPress={() => navigation.navigate('FamilyKey')}>
          <Notice isPinned icon={KeyRound} message={translateMessage('compass.keyless')} />
        </Touchable>
      )}
      <View className="flex-row items-end gap-2">
        {leading}
        <TextInput
          multiline
          numberOfLines={draft === '' ? 1 : undefined}
          submitBehavior="submit"
          enterKeyHint="send"
          autoComplete="off"
          keyboardAppearance={themeName === 'dark' ? 'dark' : 'light'}
          aria-label={translateMessage('compass.input')}
          placeholder={translateMessage('compass.placeholder')}
          placeholderTextColor={colors.textSecondary}
          // The placeholder has to fit on one line.
          maxFontSizeMultiplier={draft === '' ? 1.4 : 2}
          readOnly={!isEditable}
          className={`max-h-32 min-h-12 min-w-0 flex-1 rounded-card border px-4 py-3 font-regular text-body text-text focus:border-primary ${isEditable ? 'border-input-border bg-surface' : 'border-border bg-border'}`}
          value={draft}
          onChangeText={setDraft}
          onFocus={() => setIsFocused(isAvailable)}
          onBlur={() => setIsFocused(false)}
          onSubmitEditing={sendDraft}
        />
        <IconButton
          variant="primary"
          icon={ArrowUp}
          label={translateMessage('compass.send')}
          disabled={!canSend}
          onPress={sendDraft}
        />
      </View>
    </>
  );
}
