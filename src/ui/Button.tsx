import { cva } from 'class-variance-authority';
import type { LucideIcon } from 'lucide-react-native';
import { ActivityIndicator } from 'react-native';

import { useThemeColors } from '@/theme/ThemeScope';

import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const buttonVariants = cva('flex-row items-center justify-center gap-2 rounded-full', {
  variants: {
    variant: {
      primary: 'bg-primary',
      danger: 'bg-danger',
      outline: 'border border-input-border',
      dashed: 'border border-dashed border-input-border',
      link: '',
      dangerLink: '',
    },
    padding: { link: 'px-1', narrow: 'px-3', wide: 'px-5' },
    size: { small: 'py-2', medium: 'py-2', large: 'py-4' },
  },
});

const CONTENT_COLORS = {
  primary: 'onPrimary',
  danger: 'onPrimary',
  outline: 'text',
  dashed: 'text',
  link: 'primary',
  dangerLink: 'danger',
} as const;

export interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof CONTENT_COLORS;
  size?: 'small' | 'medium' | 'large';
  icon?: LucideIcon;
  isLoading?: boolean;
  disabled?: boolean;
  /** Replaces `label` for screen readers where several buttons share one label. */
  accessibilityLabel?: string;
  className?: string;
}

export function Button({
  label,
  variant = 'primary',
  size = 'large',
  icon,
  isLoading,
  disabled,
  accessibilityLabel,
  className,
  onPress,
}: ButtonProps) {
  const color = CONTENT_COLORS[variant];
  const colors = useThemeColors();
  const pillPadding = size === 'small' ? 'narrow' : 'wide';
  const padding = variant === 'link' || variant === 'dangerLink' ? 'link' : pillPadding;
  return (
    <Touchable
      aria-label={accessibilityLabel ?? label}
      aria-busy={isLoading}
      disabled={disabled || isLoading}
      className={buttonVariants({ variant, size, padding, className })}
      onPress={onPress}
    >
      {isLoading ? (
        <ActivityIndicator aria-hidden color={colors[color]} />
      ) : (
        icon && <Icon icon={icon} size={20} color={color} />
      )}
      <Text
        variant={size === 'large' ? 'rowTitle' : 'label'}
        tone={color === 'text' ? 'default' : color}
        className="shrink text-center"
      >
        {label}
      </Text>
    </Touchable>
  );
}

interface IconButtonProps {
  icon: LucideIcon;
  label: string;
  onPress: () => void;
  variant?: 'surface' | 'primary' | 'plain';
  disabled?: boolean;
}

const ICON_BUTTON_GROUNDS = { surface: 'bg-surface', primary: 'bg-primary', plain: '' };

export function IconButton({ icon, label, variant = 'surface', ...props }: IconButtonProps) {
  return (
    <Touchable
      aria-label={label}
      className={`h-12 w-12 items-center justify-center rounded-full ${ICON_BUTTON_GROUNDS[variant]}`}
      {...props}
    >
      <Icon icon={icon} color={variant === 'primary' ? 'onPrimary' : 'text'} />
    </Touchable>
  );
}
