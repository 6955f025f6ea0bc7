import { randomUUID } from 'expo-crypto';
import { useForm, useWatch } from 'react-hook-form';
import { PixelRatio, View } from 'react-native';

import { fieldLimits } from '@/api/fieldLimits';
import { useProfile } from '@/auth/profileHooks';
import { useChild } from '@/features/shared/children';
import { DiscardGuard } from '@/features/shared/DiscardGuard';
import { ErrorNotice } from '@/features/shared/ErrorNotice';
import type { ScreenProps } from '@/features/shared/featureDefinition';
import { FormField } from '@/features/shared/FormField';
import { createTextRule } from '@/features/shared/formRules';
import { useFormSubmission } from '@/features/shared/useFormSubmission';
import { WriteButton } from '@/features/shared/WriteButton';
import { translateMessage } from '@/i18n/translate';
import { Screen } from '@/ui/Screen';

import { CardArtwork, CardPreview } from './CardArtwork';
import type { CardDesign } from './cardDesign';
import { ColorChoice, IconChoice } from './CardOptions';
import { useSubmitCard } from './queries';
import { useCardUpload } from './useCardUpload';

/** 3.5 inches at 400 pixels per inch. */
const EXPORT_WIDTH_PIXELS = 1400;
const limits = fieldLimits.BusinessCardRequest;

export function CardDesignerScreen({ navigation, route }: ScreenProps<'CardDesigner'>) {
  const avatar = useChild(useProfile().id)?.avatar ?? 'fox';
  const submitCard = useSubmitCard();
  const { artworkRef, uploadCard } = useCardUpload();
  const form = useForm<CardDesign>({ defaultValues: route.params.design });
  const design = { ...route.params.design, ...useWatch({ control: form.control }) };
  const { submitForm, isSubmitting, hasUnsavedChanges, error } = useFormSubmission(
    form,
    async (values) => {
      await submitCard.mutateAsync({ ...values, id: randomUUID(), photoId: await uploadCard() });
      navigation.goBack();
    },
  );
  // Laid out at its final size, since view-shot's width option only rescales the bitmap.
  const exportWidth = EXPORT_WIDTH_PIXELS / PixelRatio.get();

  return (
    <Screen
      title={translateMessage('business.card.designTitle')}
      footer={
        <>
          <ErrorNotice isPinned error={error} />
          <WriteButton
            label={translateMessage('business.card.submit')}
            disabled={route.params.isApproved && !form.formState.isDirty}
            isLoading={isSubmitting}
            onPress={submitForm}
          />
        </>
      }
    >
      <CardPreview design={design} avatar={avatar} />
      <FormField
        control={form.control}
        name="name"
        label={translateMessage('business.card.name')}
        autoCapitalize="words"
        onNext={() => form.setFocus('tagline')}
        rule={createTextRule(limits.name)}
      />
      <FormField
        control={form.control}
        name="tagline"
        label={translateMessage('business.card.tagline')}
        hint={translateMessage('business.card.taglineHint')}
        rule={createTextRule(limits.tagline)}
      />
      <ColorChoice
        value={design.color}
        onChange={(color) => form.setValue('color', color, { shouldDirty: true })}
      />
      <IconChoice
        value={design.icon}
        onChange={(icon) => form.setValue('icon', icon, { shouldDirty: true })}
      />
      <View
        ref={artworkRef}
        aria-hidden
        collapsable={false}
        className="absolute top-0"
        style={{ left: -2 * exportWidth, width: exportWidth }}
      >
        <CardArtwork design={design} avatar={avatar} width={exportWidth} />
      </View>
      <DiscardGuard hasUnsavedChanges={hasUnsavedChanges} />
    </Screen>
  );
}
