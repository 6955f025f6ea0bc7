import type { Schemas } from '@/api/types';
import type { FeatureDefinition } from '@/features/shared/featureDefinition';

import { BookingRequestScreen } from './BookingRequestScreen';
import type { CardDesign } from './cardDesign';
import { CardDesignerScreen } from './CardDesignerScreen';
import { ChildBusinessScreen } from './ChildBusinessScreen';
import { InvoiceBuilderScreen } from './InvoiceBuilderScreen';
import { InvoiceScreen } from './InvoiceScreen';

declare module '@/features/shared/featureDefinition' {
  interface RouteParams {
    ChildBusiness: { childId: string };
    CardDesigner: { design: CardDesign; isApproved?: boolean };
    BookingRequest: {
      template?: Schemas['BookingSummary'];
      repeatableBookings?: Schemas['BookingSummary'][];
    };
    InvoiceBuilder: { booking: Schemas['BookingSummary']; draft?: Schemas['InvoiceResponse'] };
    Invoice: { invoiceId: string };
  }
}

export const businessFeature: FeatureDefinition = {
  child: {
    screens: {
      CardDesigner: CardDesignerScreen,
      BookingRequest: BookingRequestScreen,
      InvoiceBuilder: InvoiceBuilderScreen,
      Invoice: InvoiceScreen,
    },
  },
  parent: { screens: { ChildBusiness: ChildBusinessScreen, Invoice: InvoiceScreen } },
};
