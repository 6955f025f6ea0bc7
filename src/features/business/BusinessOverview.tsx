import CalendarDays from 'lucide-react-native/icons/calendar-days';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import { useState } from 'react';

import type { Schemas } from '@/api/types';
import { useProfile } from '@/auth/profileHooks';
import { GoalsSection } from '@/features/bank/GoalsSection';
import { PagedList } from '@/features/shared/PagedList';
import { QueryBoundary } from '@/features/shared/QueryBoundary';
import { translateMessage } from '@/i18n/translate';
import { Card } from '@/ui/Card';
import { IconCircle } from '@/ui/Icon';
import { Row } from '@/ui/Row';
import { RowSkeleton } from '@/ui/RowSkeleton';
import { SegmentedControl } from '@/ui/SegmentedControl';
import { Skeleton } from '@/ui/Skeleton';

import { BookingSheet } from './BookingSheet';
import { BookingRow, InvoiceRow } from './BusinessRows';
import { BusinessSummary } from './BusinessSummary';
import { type useBusiness, useInvoices } from './queries';

const SECTIONS = ['bookings', 'invoices', 'goals'] as const;

export function BusinessSkeleton() {
  return <Skeleton heights={[200, 76, 56, 140]} />;
}

function EmptyList({ section }: { section: 'bookings' | 'invoices' }) {
  const { role } = useProfile();
  const icon = section === 'bookings' ? CalendarDays : ReceiptText;
  return (
    <Card tint="blue">
      <Row
        leading={<IconCircle icon={icon} tint="surface" />}
        title={translateMessage(`business.${section}.empty.title`)}
        subtitle={translateMessage(`business.${section}.empty.${role}`)}
      />
    </Card>
  );
}

interface BusinessOverviewProps {
  child: Schemas['ChildProfile'];
  business: Schemas['BusinessSummary'];
  businessQuery: ReturnType<typeof useBusiness>;
}

/** The card, the totals and the lists, for the child and for a parent. */
export function BusinessOverview({ child, business, businessQuery }: BusinessOverviewProps) {
  const [section, setSection] = useState<(typeof SECTIONS)[number]>('bookings');
  const [selectedBookingId, setSelectedBookingId] = useState<string | null>(null);
  const invoicesQuery = useInvoices(child.id, section === 'invoices');
  const bookings = businessQuery.data?.pages.flatMap((page) => page.bookings) ?? [];
  const invoices = invoicesQuery.data?.pages.flatMap((page) => page.invoices) ?? [];
  const selectedBooking = bookings.find(({ id, invoice }) => id === selectedBookingId && !invoice);

  const listProps = {
    bookings: {
      query: businessQuery,
      items: bookings,
      emptyState: <EmptyList section="bookings" />,
    },
    invoices: {
      query: invoicesQuery,
      items: invoices,
      emptyState: (
        <QueryBoundary query={invoicesQuery} fallback={<RowSkeleton rowCount={2} />}>
          {() => <EmptyList section="invoices" />}
        </QueryBoundary>
      ),
    },
    goals: { query: { ...businessQuery, hasNextPage: false }, items: [] },
  }[section];

  return (
    <>
      <PagedList<Schemas['BookingResponse'] | Schemas['InvoiceResponse']>
        {...listProps}
        header={
          <>
            <BusinessSummary business={business} avatar={child.avatar} />
            <SegmentedControl
              options={SECTIONS.map((value) => ({
                value,
                label: translateMessage(`business.section.${value}`),
              }))}
              value={section}
              onChange={setSection}
            />
            {section === 'goals' && (
              <GoalsSection childId={child.id} goals={business.goals} kind="business" />
            )}
          </>
        }
        renderItem={(item) =>
          'number' in item ? (
            <InvoiceRow invoice={item} />
          ) : (
            <BookingRow booking={item} onSelect={() => setSelectedBookingId(item.id)} />
          )
        }
      />
      {selectedBooking && (
        <BookingSheet booking={selectedBooking} onClose={() => setSelectedBookingId(null)} />
      )}
    </>
  );
}
