import { useChildName } from '@/features/shared/children';
import type { ScreenProps } from '@/features/shared/featureDefinition';
import { translateMessage } from '@/i18n/translate';

import { BankScreen } from './BankScreen';

export function ChildBankScreen({ route }: ScreenProps<'ChildBank'>) {
  const { childId } = route.params;
  const name = useChildName(childId);
  return <BankScreen childId={childId} title={translateMessage('bank.title.parent', { name })} />;
}
