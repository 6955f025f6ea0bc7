import { useNavigation } from '@react-navigation/native';
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import Plus from 'lucide-react-native/icons/plus';

import { useProfile } from '@/auth/profileHooks';
import { useChild } from '@/features/shared/children';
import { QueryBoundary } from '@/features/shared/QueryBoundary';
import { WriteButton } from '@/features/shared/WriteButton';
import { translateMessage } from '@/i18n/translate';
import { Button } from '@/ui/Button';
import { Screen } from '@/ui/Screen';

import { listRepeatableBookings } from './bookings';
import { BusinessOverview, BusinessSkeleton } from './BusinessOverview';
import { BLANK_DESIGN, type CardDesign } from './cardDesign';
import { useBusiness } from './queries';
import { StartBusiness } from './StartBusiness';

export function BusinessScreen() {
  const navigation = useNavigation();
  const childId = useProfile().id;
  const child = useChild(childId);
  const businessQuery = useBusiness(childId);
  const { business, bookings = [] } = businessQuery.data?.pages[0] ?? {};

  function openDesigner({ name, tagline, color, icon }: CardDesign): void {
    const isApproved = business?.card.state === 'approved';
    navigation.navigate('CardDesigner', { design: { name, tagline, color, icon }, isApproved });
  }

  const primaryAction = business ? (
    <WriteButton
      icon={Plus}
      label={translateMessage('business.booking.request')}
      onPress={() =>
        navigation.navigate('BookingRequest', {
          repeatableBookings: listRepeatableBookings(bookings),
        })
      }
    />
  ) : (
    <WriteButton
      icon={Lightbulb}
      label={translateMessage('business.start.ownIdea')}
      onPress={() => openDesigner(BLANK_DESIGN)}
    />
  );

  return (
    <Screen
      title={translateMessage('business.title')}
      isScrollable={false}
      headerAction={
        business && (
          <Button
            variant="link"
            size="medium"
            label={translateMessage('business.card.edit')}
            onPress={() => openDesigner(business.card)}
          />
        )
      }
      footer={businessQuery.data && primaryAction}
    >
      <QueryBoundary query={businessQuery} fallback={<BusinessSkeleton />} hasGutter>
        {() =>
          child &&
          (business ? (
            <BusinessOverview child={child} business={business} businessQuery={businessQuery} />
          ) : (
            <StartBusiness child={child} onSelect={openDesigner} />
          ))
        }
      </QueryBoundary>
    </Screen>
  );
}
