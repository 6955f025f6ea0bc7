import { cva, type VariantProps } from 'class-variance-authority';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

const textVariants = cva('', {
  variants: {
    variant: {
      display: 'font-heading text-display',
      title: 'font-heading text-title',
      heading: 'font-heading text-heading',
      rowTitle: 'font-semibold text-row',
      body: 'font-regular text-body',
      label: 'font-semibold text-body',
      secondary: 'font-regular text-secondary',
      secondaryStrong: 'font-semibold text-secondary',
      caption: 'font-semibold text-caption',
      amountHero: 'font-bold text-hero',
      amountLarge: 'font-bold text-title',
      amount: 'font-bold text-heading',
      amountSmall: 'font-bold text-row',
    },
    tone: {
      default: 'text-text',
      secondary: 'text-text-secondary',
      primary: 'text-primary',
      onPrimary: 'text-on-primary',
      success: 'text-success',
      danger: 'text-danger',
    },
  },
});

/** As in the platforms' own type scales, the larger styles grow less than body text does. */
const MAX_FONT_SCALES: Partial<Record<NonNullable<TextProps['variant']>, number>> = {
  display: 1.25,
  amountHero: 1.25,
  title: 1.5,
  amountLarge: 1.5,
  heading: 1.7,
  amount: 1.7,
};

export type TextProps = NativeTextProps & VariantProps<typeof textVariants>;
export type TextTone = NonNullable<TextProps['tone']>;

/** `className` is for layout and alignment; size and colour come from `variant` and `tone`. */
export function Text({ variant = 'body', tone, className, ...props }: TextProps) {
  const defaultTone = variant === 'secondary' ? 'secondary' : 'default';
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALES[variant ?? 'body'] ?? 2}
      className={textVariants({ variant, tone: tone ?? defaultTone, className })}
      {...props}
    />
  );
}
