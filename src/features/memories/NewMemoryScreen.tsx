import { useForm, useWatch } from 'react-hook-form';

import { fieldLimits } from '@/api/fieldLimits';
import { useRecordId } from '@/api/hooks';
import type { Schemas } from '@/api/types';
import { useFamilyCipher } from '@/auth/familyCipher';
import { useToday } from '@/auth/session';
import { PhotoCapture } from '@/features/media/PhotoCapture';
import { DiscardGuard } from '@/features/shared/DiscardGuard';
import type { ScreenProps } from '@/features/shared/featureDefinition';
import { FormField } from '@/features/shared/FormField';
import { createTextRule } from '@/features/shared/formRules';
import { useFormSubmission } from '@/features/shared/useFormSubmission';
import { WriteButton } from '@/features/shared/WriteButton';
import { translateMessage } from '@/i18n/translate';
import { useOfflineQueue } from '@/offline/OfflineQueueProvider';
import { ChipGroup } from '@/ui/Chip';
import { Notice } from '@/ui/Notice';
import { Screen } from '@/ui/Screen';
import { showToast } from '@/ui/Toast';

import { KIND_ICONS } from './memory';
import { MissingKeyCard } from './MissingKeyCard';
import { WritingPrompt } from './WritingPrompt';

interface MemoryValues {
  kind: Schemas['MemoryKind'];
  text: string;
  photoUri: string | null;
}

const TEXT_LIMITS = fieldLimits.NewMemoryRequest.text;
const KIND_OPTIONS = (['gratitude', 'moment'] as const).map((kind) => ({
  value: kind,
  icon: KIND_ICONS[kind],
  label: translateMessage(`memories.kind.${kind}`),
}));

export function NewMemoryScreen({ navigation, route }: ScreenProps<'NewMemory'>) {
  const id = useRecordId();
  const today = useToday();
  const cipher = useFamilyCipher();
  const { enqueueItem } = useOfflineQueue();
  const form = useForm<MemoryValues>({
    defaultValues: { kind: route.params?.kind ?? 'gratitude', text: '', photoUri: null },
  });
  const [kind, text, photoUri] = useWatch({
    control: form.control,
    name: ['kind', 'text', 'photoUri'],
  });
  const { submitForm, isSubmitting, hasUnsavedChanges, error } = useFormSubmission(
    form,
    async () => {
      const textFields = cipher.encodeText(id, text.trim());
      if (!textFields) return;
      await enqueueItem({
        kind: 'memory',
        id,
        date: today,
        memoryKind: kind,
        photoUri,
        ...textFields,
      });
      showToast(translateMessage('memories.saved'));
      navigation.goBack();
    },
  );

  return (
    <Screen
      title={translateMessage('memories.new.title')}
      footer={
        !cipher.isLocked && (
          <>
            {error !== null && (
              <Notice isPinned variant="error" message={translateMessage('memories.new.failed')} />
            )}
            <WriteButton
              worksOffline
              label={translateMessage('memories.new.submit')}
              isLoading={isSubmitting}
              onPress={submitForm}
            />
          </>
        )
      }
    >
      {cipher.isLocked ? (
        <MissingKeyCard />
      ) : (
        <>
          <ChipGroup
            layout="stretch"
            label={translateMessage('memories.new.kind')}
            options={KIND_OPTIONS}
            value={kind}
            onChange={(value) => form.setValue('kind', value)}
          />
          <FormField
            multiline
            control={form.control}
            name="text"
            rule={createTextRule(TEXT_LIMITS)}
            label={translateMessage(`memories.new.label.${kind}`)}
            placeholder={translateMessage(`memories.new.placeholder.${kind}`)}
            hint={translateMessage('memories.new.length', {
              length: [...text.trim()].length,
              maxLength: TEXT_LIMITS.maxLength,
            })}
          />
          <WritingPrompt kind={kind} />
          <PhotoCapture
            isOptional
            photoUri={photoUri}
            onChange={(value) => form.setValue('photoUri', value, { shouldDirty: true })}
          />
        </>
      )}
      <DiscardGuard hasUnsavedChanges={hasUnsavedChanges && (text !== '' || photoUri !== null)} />
    </Screen>
  );
}
