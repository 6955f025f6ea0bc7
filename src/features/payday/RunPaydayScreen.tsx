import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import { useState } from 'react';

import { isTransientError } from '@/api/errors';
import { useFamily } from '@/auth/session';
import { PaydayCelebration } from '@/features/celebrations/PaydayCelebration';
import { ErrorNotice } from '@/features/shared/ErrorNotice';
import type { ScreenProps } from '@/features/shared/featureDefinition';
import { QueryBoundary } from '@/features/shared/QueryBoundary';
import { WriteButton } from '@/features/shared/WriteButton';
import { formatAmount } from '@/i18n/numbers';
import { translateMessage } from '@/i18n/translate';
import { ThemeScope } from '@/theme/ThemeScope';
import { IconButton } from '@/ui/Button';
import { Screen } from '@/ui/Screen';
import { Skeleton } from '@/ui/Skeleton';

import { pairLinesWithChildren } from './lines';
import { PaydayPreview } from './PaydayPreview';
import { PaymentMethodField } from './PaymentMethodField';
import { type PaydayRun, usePaydayPreview, useRunPayday } from './queries';

export function RunPaydayScreen({ navigation }: ScreenProps<'RunPayday'>) {
  const family = useFamily();
  const previewQuery = usePaydayPreview();
  const runPayday = useRunPayday();
  const [chosenMethod, setChosenMethod] = useState<PaydayRun['method']>();
  const preview = previewQuery.data;
  const method = chosenMethod ?? preview?.lastMethod ?? 'cash';
  const isPayable = preview !== undefined && !preview.hasRun && preview.lines.length > 0;
  const isFocused = useIsFocused();

  function refetchAfterRefusal(error: Error) {
    if (!isTransientError(error)) void previewQuery.refetch();
  }

  const footer = isPayable && (
    <>
      <ErrorNotice error={runPayday.error} />
      <WriteButton
        label={translateMessage('payday.pay', { amount: formatAmount(preview.total, family) })}
        isLoading={runPayday.isPending}
        onPress={() =>
          runPayday.mutate({ method, lines: preview.lines }, { onError: refetchAfterRefusal })
        }
      />
    </>
  );

  return (
    <ThemeScope name="gold">
      {isFocused && <StatusBar style="dark" />}
      <Screen
        hasSunburst
        title={translateMessage(preview?.hasRun ? 'payday.title' : 'payday.run')}
        footer={footer}
        headerAction={
          <IconButton
            icon={ReceiptText}
            label={translateMessage('payday.history.title')}
            onPress={() => navigation.navigate('PaydayHistory')}
          />
        }
      >
        <QueryBoundary query={previewQuery} fallback={<Skeleton heights={[110, 130, 130, 80]} />}>
          {(data) => <PaydayPreview preview={data} />}
        </QueryBoundary>
        {isPayable && <PaymentMethodField value={method} onChange={setChosenMethod} />}
      </Screen>
      {runPayday.data && (
        <PaydayCelebration
          payouts={pairLinesWithChildren(runPayday.data.lines, family).map(({ child, line }) => ({
            name: child.name,
            avatar: child.avatar,
            tokenCount: line.tokenCount,
            amount: line.total,
            savedAmount: line.saved + line.interest,
          }))}
          onClose={navigation.goBack}
        />
      )}
    </ThemeScope>
  );
}
