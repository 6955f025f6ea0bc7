import MessageCircleHeart from 'lucide-react-native/icons/message-circle-heart';

import { useProfile } from '@/auth/profileHooks';
import { useFamily } from '@/auth/session';
import { useChildName } from '@/features/shared/children';
import { translateMessage } from '@/i18n/translate';
import { Card } from '@/ui/Card';
import { IconCircle } from '@/ui/Icon';
import { Row } from '@/ui/Row';
import { Text } from '@/ui/Text';

import { CelebrationFigure } from './CelebrationFigure';
import { CelebrationFrame } from './CelebrationFrame';
import { type Celebration, getCaption, getFigure } from './celebrationText';
import { ChildPaydayCelebration } from './PaydayCelebration';

interface SingleCelebrationProps {
  celebration: Celebration;
  onOpenBank: () => void;
  onClose: () => void;
  onSkip: () => void;
}

export function SingleCelebration({
  celebration,
  onOpenBank,
  onClose,
  onSkip,
}: SingleCelebrationProps) {
  const family = useFamily();
  const name = useChildName(useProfile().id);
  const { kind, note } = celebration;

  if (kind === 'payday') {
    return (
      <ChildPaydayCelebration
        name={name}
        amount={celebration.amount ?? 0}
        savedAmount={celebration.savedAmount ?? 0}
        tokenCount={celebration.tokenCount ?? 0}
        onOpenBank={onOpenBank}
        onClose={onSkip}
      />
    );
  }

  const figure = getFigure(celebration, family);
  const caption = getCaption(celebration);
  return (
    <CelebrationFrame
      kind={kind}
      title={translateMessage(`celebrations.${kind}.title`, { name })}
      actionLabel={translateMessage('celebrations.action')}
      onAction={onClose}
      onClose={onSkip}
    >
      {figure && <CelebrationFigure {...figure} />}
      {caption && (
        <Text variant="rowTitle" className="text-center">
          {caption}
        </Text>
      )}
      {note && (
        <Card className="mt-3">
          <Row
            leading={<IconCircle icon={MessageCircleHeart} tint="orange" />}
            title={translateMessage('celebrations.note', { note })}
          />
        </Card>
      )}
    </CelebrationFrame>
  );
}
