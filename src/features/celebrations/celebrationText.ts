import type { Schemas } from '@/api/types';
import { type Currency, formatAmount, formatSignedAmount } from '@/i18n/numbers';
import { translateMessage } from '@/i18n/translate';

export type Celebration = Schemas['CelebrationResponse'];

interface CelebrationFigure {
  value: number;
  formatValue: (value: number) => string;
}

export function formatTokenGain(count: number): string {
  return translateMessage('celebrations.tokenGain', { count });
}

/** Returns the number that `celebration` shows, or null if it has none. */
export function getFigure(celebration: Celebration, currency: Currency): CelebrationFigure | null {
  const { kind, streakLength, amount, tokenCount } = celebration;
  if (streakLength !== null) {
    return {
      value: streakLength,
      formatValue: (count) => translateMessage('celebrations.days', { count }),
    };
  }
  if (amount !== null) {
    const formatMoney = kind === 'goal' ? formatAmount : formatSignedAmount;
    return { value: amount, formatValue: (value) => formatMoney(value, currency) };
  }
  return tokenCount === null ? null : { value: tokenCount, formatValue: formatTokenGain };
}

/** Returns the line that says what `celebration` is for, or null if it has none. */
export function getCaption({ kind, title }: Celebration): string | null {
  if (kind === 'milestone') return translateMessage('celebrations.milestone.caption');
  if (title === null) return null;
  if (kind === 'gift') return translateMessage('celebrations.gift.caption', { title });
  if (kind === 'goal') return translateMessage('celebrations.goal.caption', { title });
  return title;
}
