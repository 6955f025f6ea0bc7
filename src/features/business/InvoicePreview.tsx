import { Text as NativeText, View } from 'react-native';

import type { Schemas } from '@/api/types';
import { useFamily } from '@/auth/session';
import { translateMessage } from '@/i18n/translate';
import { cardColors } from '@/theme/cardColors';
import { Text } from '@/ui/Text';

import { DetailLine } from './DetailLine';
import { formatInvoiceContent } from './invoiceContent';

export function InvoicePreview({ invoice }: { invoice: Schemas['InvoiceResponse'] }) {
  const { details, items, total } = formatInvoiceContent(invoice, useFamily());
  const colors = cardColors[invoice.color];
  const headerTextProps = { maxFontSizeMultiplier: 1.4, style: { color: colors.text } };
  return (
    <View className="overflow-hidden rounded-card border border-border bg-surface">
      <View className="gap-0.5 px-4 py-5" style={{ backgroundColor: colors.background }}>
        <NativeText {...headerTextProps} className="font-heading text-heading">
          {invoice.businessName}
        </NativeText>
        {invoice.tagline !== '' && (
          <NativeText {...headerTextProps} className="font-regular text-secondary">
            {invoice.tagline}
          </NativeText>
        )}
      </View>
      <View className="gap-3 p-4">
        {details.map(({ label, value }) => (
          <DetailLine key={label} label={label}>
            {value}
          </DetailLine>
        ))}
        {items.map((item, index) => (
          <View key={index} className="gap-0.5 border-t border-border pt-3">
            <Text variant="label">{item.description}</Text>
            <DetailLine label={`${item.quantity} × ${item.unitPrice}`}>{item.amount}</DetailLine>
          </View>
        ))}
        <View className="rounded-field bg-tint-yellow px-4 py-3">
          <DetailLine label={translateMessage('business.invoice.total')}>
            <Text variant="amount" className="shrink">
              {total}
            </Text>
          </DetailLine>
        </View>
      </View>
    </View>
  );
}
