import Check from 'lucide-react-native/icons/check';
import Flame from 'lucide-react-native/icons/flame';
import Gift from 'lucide-react-native/icons/gift';
import Star from 'lucide-react-native/icons/star';
import Store from 'lucide-react-native/icons/store';
import Trophy from 'lucide-react-native/icons/trophy';
import Wallet from 'lucide-react-native/icons/wallet';
import { View } from 'react-native';

import { useFamily } from '@/auth/session';
import { translateMessage } from '@/i18n/translate';
import { IconCircle } from '@/ui/Icon';
import { RowGroup } from '@/ui/Row';

import { CelebrationFigure } from './CelebrationFigure';
import { CelebrationFrame } from './CelebrationFrame';
import { CelebrationRow } from './CelebrationRow';
import { type Celebration, formatTokenGain, getCaption, getFigure } from './celebrationText';

const ICONS = {
  approval: { icon: Check, tint: 'green' },
  bonus: { icon: Star, tint: 'blue' },
  gift: { icon: Gift, tint: 'purple' },
  paid_job: { icon: Store, tint: 'green' },
  goal: { icon: Trophy, tint: 'yellow' },
  milestone: { icon: Flame, tint: 'orange' },
  payday: { icon: Wallet, tint: 'yellow' },
} as const;

interface MergedCelebrationProps {
  celebrations: Celebration[];
  onClose: () => void;
}

/** Plays many celebrations as one. Approvals without a note share a line. */
export function MergedCelebration({ celebrations, onClose }: MergedCelebrationProps) {
  const listedItems = celebrations.filter(({ kind, note }) => kind !== 'approval' || note !== null);
  const unlistedCount = celebrations.length - listedItems.length;
  const tokenCount = celebrations.reduce((sum, item) => sum + (item.tokenCount ?? 0), 0);
  return (
    <CelebrationFrame
      kind="approval"
      hasLongContent={listedItems.length > 1}
      title={translateMessage('celebrations.merged.title')}
      actionLabel={translateMessage('celebrations.action')}
      onClose={onClose}
    >
      {tokenCount > 0 && <CelebrationFigure value={tokenCount} formatValue={formatTokenGain} />}
      <View className="pt-3">
        <RowGroup>
          {unlistedCount > 0 && (
            <CelebrationRow
              icon={<IconCircle {...ICONS.approval} />}
              title={translateMessage('celebrations.merged.approvals', { count: unlistedCount })}
            />
          )}
          {listedItems.map((celebration) => (
            <MergedItemRow key={celebration.id} celebration={celebration} />
          ))}
        </RowGroup>
      </View>
    </CelebrationFrame>
  );
}

function MergedItemRow({ celebration }: { celebration: Celebration }) {
  const { kind, note } = celebration;
  const figure = getFigure(celebration, useFamily());
  const detail = note ? translateMessage('celebrations.note', { note }) : getCaption(celebration);
  return (
    <CelebrationRow
      icon={<IconCircle {...ICONS[kind]} />}
      title={translateMessage(`celebrations.${kind}.label`)}
      subtitle={detail}
      gain={figure?.formatValue(figure.value)}
    />
  );
}
