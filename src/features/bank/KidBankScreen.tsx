import { translateMessage } from '@/i18n/translate';
import { Screen } from '@/ui/Screen';

export function KidBankScreen() {
  return <Screen title={translateMessage('tabs.bank')}>{null}</Screen>;
}
