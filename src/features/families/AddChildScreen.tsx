import { useState } from 'react';
import { useForm } from 'react-hook-form';

import { useFamily } from '@/auth/session';
import { DiscardGuard } from '@/features/shared/DiscardGuard';
import type { ScreenProps } from '@/features/shared/featureDefinition';
import { SubmitButton } from '@/features/shared/SubmitButton';
import { useFormSubmission } from '@/features/shared/useFormSubmission';
import { translateMessage } from '@/i18n/translate';
import { Screen } from '@/ui/Screen';
import { showToast } from '@/ui/Toast';

import { ChildFields, type ChildrenFormValues, createDefaultChild } from './ChildFields';
import { useCreateChild } from './queries';

export function AddChildScreen({ navigation }: ScreenProps<'AddChild'>) {
  const family = useFamily();
  const createChild = useCreateChild();
  const [defaultValues] = useState(() => ({
    children: [createDefaultChild(family.children)],
  }));
  const form = useForm<ChildrenFormValues>({ defaultValues });
  const submission = useFormSubmission(form, async () => {
    const { name } = await createChild.mutateAsync(form.getValues('children.0'));
    showToast(translateMessage('child.add.done', { name }));
    navigation.goBack();
  });
  return (
    <Screen
      title={translateMessage('child.add.title')}
      footer={<SubmitButton label={translateMessage('child.add.submit')} submission={submission} />}
    >
      <ChildFields control={form.control} index={0} />
      <DiscardGuard hasUnsavedChanges={submission.hasUnsavedChanges} />
    </Screen>
  );
}
