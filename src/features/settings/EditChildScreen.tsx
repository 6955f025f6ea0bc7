import { useNavigation } from '@react-navigation/native';
import { useForm } from 'react-hook-form';

import type { Schemas } from '@/api/types';
import { ChildFields, type ChildrenFormValues } from '@/features/families/ChildFields';
import { useUpdateChild } from '@/features/families/queries';
import { useChild } from '@/features/shared/children';
import { DiscardGuard } from '@/features/shared/DiscardGuard';
import type { ScreenProps } from '@/features/shared/featureDefinition';
import { NotFoundScreen } from '@/features/shared/NotFoundScreen';
import { SubmitButton } from '@/features/shared/SubmitButton';
import { useFormSubmission } from '@/features/shared/useFormSubmission';
import { translateMessage } from '@/i18n/translate';
import { Screen } from '@/ui/Screen';
import { SectionHeader } from '@/ui/SectionHeader';
import { showToast } from '@/ui/Toast';

import { ChildAccessRows } from './ChildAccessRows';

export function EditChildScreen({ route }: ScreenProps<'EditChild'>) {
  const child = useChild(route.params.childId);
  if (!child) return <NotFoundScreen />;
  return <ChildEditor child={child} />;
}

function ChildEditor({ child }: { child: Schemas['ChildProfile'] }) {
  const navigation = useNavigation();
  const updateChild = useUpdateChild(child.id);
  const form = useForm<ChildrenFormValues>({ defaultValues: { children: [child] } });
  const submission = useFormSubmission(form, async () => {
    const { name, birthYear, avatar } = form.getValues('children.0');
    await updateChild.mutateAsync({ name, birthYear, avatar });
    showToast(translateMessage('family.saved'));
    navigation.goBack();
  });
  const saveAction = (
    <SubmitButton label={translateMessage('common.save')} submission={submission} />
  );
  return (
    <Screen title={child.name} footer={form.formState.isDirty && saveAction}>
      <ChildAccessRows child={child} />
      <SectionHeader title={translateMessage('settings.childProfile')} />
      <ChildFields control={form.control} index={0} hasPin={false} />
      <DiscardGuard hasUnsavedChanges={submission.hasUnsavedChanges} />
    </Screen>
  );
}
