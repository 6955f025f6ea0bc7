import type { ScreenProps } from '@/features/shared/featureDefinition';
import { translateMessage } from '@/i18n/translate';

import { BankScreen } from './BankScreen';
import { useChildName } from './useChildName';

export function ChildBankScreen({ route }: ScreenProps<'ChildBank'>) {
  const { childId } = route.params;
  const name = useChildName(childId);
  return <BankScreen childId={childId} title={translateMessage('bank.title.parent', { name })} />;
}
