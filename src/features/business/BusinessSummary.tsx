import Clock from 'lucide-react-native/icons/clock';
import Share from 'lucide-react-native/icons/share';
import { View } from 'react-native';

import type { Schemas } from '@/api/types';
import { useProfile } from '@/auth/profileHooks';
import { useFamily } from '@/auth/session';
import { ErrorNotice } from '@/features/shared/ErrorNotice';
import { WriteButton } from '@/features/shared/WriteButton';
import { formatAmount } from '@/i18n/numbers';
import { translateMessage } from '@/i18n/translate';
import type { AvatarName } from '@/ui/Avatar';
import { Card } from '@/ui/Card';
import { Notice } from '@/ui/Notice';
import { Text } from '@/ui/Text';
import type { Tint } from '@/ui/tints';
import { useCountUp } from '@/ui/useCountUp';

import { CardPreview } from './CardArtwork';
import { OpenApprovalsButton } from './OpenApprovalsButton';
import { ReviewNotice } from './ReviewNotice';
import { useShareCard } from './sharing';

function AmountTile({ label, amount, tint }: { label: string; amount: number; tint: Tint }) {
  const amountText = formatAmount(useCountUp(amount), useFamily());
  return (
    <Card tint={tint} className="min-w-[40%] grow">
      <View>
        <Text variant="secondary">{label}</Text>
        <Text variant="amount">{amountText}</Text>
      </View>
    </Card>
  );
}

function ShareCardButton({ photoId }: { photoId: string }) {
  const shareCard = useShareCard(photoId);
  return (
    <>
      <WriteButton
        worksWhenLapsed
        variant="outline"
        size="medium"
        icon={Share}
        label={translateMessage('business.card.share')}
        isLoading={shareCard.isPending}
        onPress={() => shareCard.mutate()}
      />
      <ErrorNotice error={shareCard.error} />
    </>
  );
}

function CardStatus({ business }: { business: Schemas['BusinessSummary'] }) {
  const { role } = useProfile();
  const { state, note, photoId } = business.card;
  if (state !== 'approved') {
    return (
      <>
        <ReviewNotice
          variant="warning"
          icon={state === 'pending' ? Clock : undefined}
          message={translateMessage(`business.card.${state}.${role}`)}
          note={note}
        />
        {role === 'parent' && state === 'pending' && <OpenApprovalsButton size="medium" />}
      </>
    );
  }
  if (role === 'parent') return <ShareCardButton photoId={photoId} />;
  const isNewBusiness = business.earnedAmount + business.unpaidAmount === 0;
  return (
    isNewBusiness && (
      <Notice variant="success" message={translateMessage('business.card.approved')} />
    )
  );
}

interface BusinessSummaryProps {
  business: Schemas['BusinessSummary'];
  avatar: AvatarName;
}

export function BusinessSummary({ business, avatar }: BusinessSummaryProps) {
  return (
    <>
      <CardPreview design={business.card} avatar={avatar} />
      <CardStatus business={business} />
      <View className="flex-row flex-wrap gap-3">
        <AmountTile
          tint="green"
          label={translateMessage('business.earned')}
          amount={business.earnedAmount}
        />
        <AmountTile
          tint="yellow"
          label={translateMessage('business.unpaid')}
          amount={business.unpaidAmount}
        />
      </View>
    </>
  );
}
