import { translateMessage } from '@/i18n/translate';
import { Badge } from '@/ui/Badge';
import { FlameIllustration } from '@/ui/illustrations/FlameIllustration';

export function FamilyStreakBadge({ length }: { length: number }) {
  return (
    <Badge
      tint="orange"
      leading={<FlameIllustration size={20} />}
      label={translateMessage('streaks.family.badge', { count: length })}
    />
  );
}
