import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { Children, type ReactNode } from 'react';
import { Switch, View } from 'react-native';

import { accentColors } from '@/theme/colors';
import { useThemeColors } from '@/theme/ThemeScope';

import { Icon } from './Icon';
import { Text, type TextTone } from './Text';
import { Touchable } from './Touchable';
import { useIsTextLarge } from './useIsTextLarge';

/** A word that would break in the middle beside a badge on a phone. */
const LONG_WORD_PATTERN = /[^\s-]{15}/;

interface RowProps {
  title: string;
  subtitle?: ReactNode;
  leading?: ReactNode;
  /** Defaults to a chevron when the row has `onPress`. It lies outside the pressed area. */
  trailing?: ReactNode;
  tone?: TextTone;
  onPress?: () => void;
  testID?: string;
}

/** A line of a list. It has no padding of its own: put it in a RowGroup, RowSlot or Card. */
export function Row({ title, subtitle, leading, trailing, tone, onPress, testID }: RowProps) {
  const content = (
    <>
      {leading}
      <View className="flex-1 gap-0.5">
        <Text variant="rowTitle" tone={tone}>
          {title}
        </Text>
        {typeof subtitle === 'string' ? (
          <Text variant="secondary" tone={tone === 'onPrimary' ? tone : undefined}>
            {subtitle}
          </Text>
        ) : (
          subtitle
        )}
      </View>
      {onPress && !trailing && (
        <Icon icon={ChevronRight} size={20} color={tone === 'onPrimary' ? tone : 'text'} />
      )}
    </>
  );
  // With large text or a long word, a wide `trailing` moves to a line of its own.
  const isWrapping = (useIsTextLarge() || LONG_WORD_PATTERN.test(title)) && Boolean(trailing);
  const contentClassName = `flex-row items-center gap-3 ${isWrapping ? 'grow basis-4/5' : 'flex-1'}`;
  return (
    <View
      className={`min-h-12 flex-row items-center gap-x-3 ${isWrapping ? 'flex-wrap justify-end gap-y-2' : ''}`}
      testID={testID}
    >
      {onPress ? (
        <Touchable className={contentClassName} onPress={onPress}>
          {content}
        </Touchable>
      ) : (
        <View className={contentClassName}>{content}</View>
      )}
      {trailing}
    </View>
  );
}

/** One slice of a card of rows. A virtualized list renders one for each item. */
export function RowSlot({
  isFirst,
  isLast,
  children,
}: {
  isFirst: boolean;
  isLast: boolean;
  children: ReactNode;
}) {
  const edges = `${isFirst ? 'rounded-t-card border-t' : ''} ${isLast ? 'rounded-b-card border-b' : ''}`;
  return (
    <View className={`border-x border-border bg-surface px-4 ${edges}`}>
      <View className={`py-3 ${isFirst ? '' : 'border-t border-border'}`}>{children}</View>
    </View>
  );
}

/** A card of rows with dividers, for a list of bounded length. */
export function RowGroup({ children }: { children: ReactNode }) {
  const rows = Children.toArray(children);
  return (
    <View>
      {Children.map(rows, (row, index) => (
        <RowSlot isFirst={index === 0} isLast={index === rows.length - 1}>
          {row}
        </RowSlot>
      ))}
    </View>
  );
}

interface SwitchRowProps extends Pick<RowProps, 'title' | 'subtitle' | 'leading'> {
  value: boolean;
  onChange: (value: boolean) => void;
  disabled?: boolean;
}

export function SwitchRow({ value, onChange, disabled, ...rowProps }: SwitchRowProps) {
  const colors = useThemeColors();
  const control = (
    <Switch
      aria-label={rowProps.title}
      value={value}
      disabled={disabled}
      hitSlop={12}
      onValueChange={onChange}
      trackColor={{ false: colors.inputBorder, true: colors.primary }}
      ios_backgroundColor={colors.inputBorder}
      thumbColor={accentColors.white}
    />
  );
  return <Row {...rowProps} trailing={control} />;
}
