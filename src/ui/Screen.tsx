import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import { createContext, type ReactNode, use } from 'react';
import { KeyboardAvoidingView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { translateMessage } from '@/i18n/translate';
import { useThemeName } from '@/theme/ThemeScope';

import { BackInterceptor } from './BackInterceptor';
import { IconButton } from './Button';
import { FormScrollView } from './FormScrollView';
import { Sunburst } from './illustrations/Sunburst';
import { Text } from './Text';
import { useIsLayoutCompact } from './useIsLayoutCompact';

/** What the navigator contributes to each screen. */
export const ScreenChromeContext = createContext<{
  onBack?: () => void;
  banner?: ReactNode;
  hasTabBar?: boolean;
}>({});

/** The `contentContainerStyle` of a list inside a Screen with `isScrollable={false}`. */
export const LIST_CONTENT_STYLE = { paddingHorizontal: 20, paddingBottom: 20 };

const MAX_COMPACT_TITLE_LENGTH = 20;

interface ScreenProps {
  title?: string;
  /** A line above the title. */
  overline?: string;
  /** A line below the title. */
  subtitle?: string;
  headerLeading?: ReactNode;
  headerAction?: ReactNode;
  /** Pinned above the keyboard and the home bar. It holds the screen's primary action. */
  footer?: ReactNode;
  /** False gives the children the remaining space without padding, for a list of their own. */
  isScrollable?: boolean;
  hasSunburst?: boolean;
  /** Replaces the navigator's back action, including Android's back button. */
  onBack?: () => void;
  children: ReactNode;
}

export function Screen({
  footer,
  isScrollable = true,
  hasSunburst,
  children,
  ...headerProps
}: ScreenProps) {
  const { banner, hasTabBar } = use(ScreenChromeContext);
  const insets = useSafeAreaInsets();
  const isGold = useThemeName() === 'gold';
  return (
    <View className="flex-1 bg-background" style={{ paddingBottom: hasTabBar ? 0 : insets.bottom }}>
      {(hasSunburst ?? (isGold && hasTabBar)) && <Sunburst />}
      {headerProps.onBack && <BackInterceptor onBack={headerProps.onBack} />}
      <KeyboardAvoidingView behavior="padding" style={{ flex: 1 }}>
        <View
          className="w-full max-w-content flex-1 self-center"
          style={{ paddingTop: insets.top }}
        >
          {banner}
          <ScreenHeader {...headerProps} />
          {isScrollable ? (
            <FormScrollView hasDivider={Boolean(footer)}>{children}</FormScrollView>
          ) : (
            <View className={`flex-1 ${footer ? 'border-b border-border' : ''}`}>{children}</View>
          )}
          {footer && <View className="gap-2 px-5 pb-3 pt-2">{footer}</View>}
        </View>
      </KeyboardAvoidingView>
    </View>
  );
}

type HeaderProps = Pick<
  ScreenProps,
  'title' | 'overline' | 'subtitle' | 'headerLeading' | 'headerAction' | 'onBack'
>;

function ScreenHeader({
  title,
  overline,
  subtitle,
  headerLeading,
  headerAction,
  ...props
}: HeaderProps) {
  const chrome = use(ScreenChromeContext);
  const onBack = props.onBack ?? chrome.onBack;
  const isTitleLong = useIsLayoutCompact() && (title ?? '').length > MAX_COMPACT_TITLE_LENGTH;
  return (
    <View className={`flex-row items-center gap-3 px-5 py-3 ${title ? 'min-h-[72px]' : ''}`}>
      {onBack && (
        <IconButton icon={ChevronLeft} label={translateMessage('common.back')} onPress={onBack} />
      )}
      {headerLeading}
      <View className="flex-1">
        {overline && (
          <Text variant="secondary" maxFontSizeMultiplier={1.4}>
            {overline}
          </Text>
        )}
        {title && (
          <Text
            variant={isTitleLong ? 'heading' : 'title'}
            role="heading"
            numberOfLines={isTitleLong ? 3 : 2}
            maxFontSizeMultiplier={1.2}
          >
            {title}
          </Text>
        )}
        {subtitle && (
          <Text variant="secondary" maxFontSizeMultiplier={1.4}>
            {subtitle}
          </Text>
        )}
      </View>
      {headerAction}
    </View>
  );
}
