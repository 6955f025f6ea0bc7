import { translateMessage } from '@/i18n/translate';
import { Screen } from '@/ui/Screen';

export function BusinessScreen() {
  return <Screen title={translateMessage('tabs.business')}>{null}</Screen>;
}
