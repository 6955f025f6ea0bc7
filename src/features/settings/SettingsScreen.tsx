import { translateMessage } from '@/i18n/translate';
import { Screen } from '@/ui/Screen';

export function SettingsScreen() {
  return <Screen title={translateMessage('tabs.settings')}>{null}</Screen>;
}
