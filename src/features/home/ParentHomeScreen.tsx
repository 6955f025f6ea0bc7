import { translateMessage } from '@/i18n/translate';
import { Screen } from '@/ui/Screen';

export function ParentHomeScreen() {
  return <Screen title={translateMessage('tabs.home')}>{null}</Screen>;
}
