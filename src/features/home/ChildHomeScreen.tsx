import { translateMessage } from '@/i18n/translate';
import { Screen } from '@/ui/Screen';

export function ChildHomeScreen() {
  return <Screen title={translateMessage('tabs.today')}>{null}</Screen>;
}
