import { Controller, useForm } from 'react-hook-form';

import { fieldLimits } from '@/api/fieldLimits';
import { useRecordId } from '@/api/hooks';
import { useChildName } from '@/features/shared/children';
import { DiscardGuard } from '@/features/shared/DiscardGuard';
import type { ScreenProps } from '@/features/shared/featureDefinition';
import { FormField } from '@/features/shared/FormField';
import { createTextRule } from '@/features/shared/formRules';
import { SubmitButton } from '@/features/shared/SubmitButton';
import { useFormSubmission } from '@/features/shared/useFormSubmission';
import { translateMessage } from '@/i18n/translate';
import { Card } from '@/ui/Card';
import { TokenIllustration } from '@/ui/illustrations/TokenIllustration';
import { Row } from '@/ui/Row';
import { Screen } from '@/ui/Screen';
import { showToast } from '@/ui/Toast';

import { useAwardBonus } from './queries';
import { TokenField, validateTokens } from './TokenField';

export function BonusScreen({ route, navigation }: ScreenProps<'Bonus'>) {
  const { childId } = route.params;
  const name = useChildName(childId);
  const id = useRecordId();
  const bonus = useAwardBonus(childId);
  const form = useForm({ defaultValues: { tokens: '10', note: '' } });
  const submission = useFormSubmission(form, async ({ tokens, note }) => {
    const { tokens: count } = await bonus.mutateAsync({ id, tokens: Number(tokens), note });
    showToast(translateMessage('chores.bonus.given', { name, count }));
    navigation.goBack();
  });

  return (
    <Screen
      title={translateMessage('chores.bonus.title')}
      footer={
        <SubmitButton label={translateMessage('chores.bonus.submit')} submission={submission} />
      }
    >
      <Card tint="yellow">
        <Row
          leading={<TokenIllustration size={52} />}
          title={translateMessage('chores.bonus.heading', { name })}
          subtitle={translateMessage('chores.bonus.intro')}
        />
      </Card>
      <Controller
        control={form.control}
        name="tokens"
        rules={{ validate: validateTokens }}
        render={({ field, fieldState }) => (
          <TokenField {...field} error={fieldState.error?.message} />
        )}
      />
      <FormField
        control={form.control}
        name="note"
        label={translateMessage('chores.bonus.note')}
        placeholder={translateMessage('chores.bonus.notePlaceholder')}
        rule={createTextRule(fieldLimits.BonusRequest.note)}
        multiline
      />
      <DiscardGuard hasUnsavedChanges={submission.hasUnsavedChanges} />
    </Screen>
  );
}
