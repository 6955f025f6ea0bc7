import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { KeyboardAvoidingView, Pressable, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { translateMessage } from '@/i18n/translate';
import { ThemeScope, useThemeName } from '@/theme/ThemeScope';

import { Button, IconButton } from './Button';
import { FormScrollView } from './FormScrollView';
import { ModalLayer } from './ModalLayer';
import { Text } from './Text';

interface SheetProps {
  title: string;
  onClose: () => void;
  children: ReactNode;
}

/** A bottom sheet. It is open while it is mounted. */
export function Sheet({ title, onClose, children }: SheetProps) {
  const insets = useSafeAreaInsets();
  return (
    <ModalLayer label={title} onClose={onClose}>
      <ThemeScope name={useThemeName()}>
        <KeyboardAvoidingView behavior="padding" style={{ flex: 1 }}>
          <View className="flex-1 justify-end bg-scrim" style={{ paddingTop: insets.top + 24 }}>
            <Pressable aria-hidden tabIndex={-1} className="absolute inset-0" onPress={onClose} />
            <View
              className="w-full max-w-content shrink self-center rounded-t-card border-x border-t border-border bg-background"
              style={{ paddingBottom: insets.bottom }}
              onAccessibilityEscape={onClose}
            >
              <View className="flex-row items-center gap-3 px-5 pb-2 pt-4">
                <Text
                  variant="heading"
                  role="heading"
                  maxFontSizeMultiplier={1.4}
                  className="flex-1"
                >
                  {title}
                </Text>
                <IconButton icon={X} label={translateMessage('common.close')} onPress={onClose} />
              </View>
              <FormScrollView>{children}</FormScrollView>
            </View>
          </View>
        </KeyboardAvoidingView>
      </ThemeScope>
    </ModalLayer>
  );
}

interface ConfirmSheetProps extends Omit<SheetProps, 'children'> {
  /** Says what will be lost. */
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  variant?: 'danger' | 'primary';
  isLoading?: boolean;
  onConfirm: () => void;
  children?: ReactNode;
}

export function ConfirmSheet({
  message,
  confirmLabel,
  cancelLabel = translateMessage('common.cancel'),
  variant = 'danger',
  isLoading,
  onConfirm,
  children,
  ...sheetProps
}: ConfirmSheetProps) {
  return (
    <Sheet {...sheetProps}>
      <Text tone="secondary">{message}</Text>
      {children}
      <Button label={confirmLabel} variant={variant} isLoading={isLoading} onPress={onConfirm} />
      <Button label={cancelLabel} variant="outline" onPress={sheetProps.onClose} />
    </Sheet>
  );
}
