import { translateMessage } from '@/i18n/translate';
import { Screen } from '@/ui/Screen';

export function WellbeingScreen() {
  return <Screen title={translateMessage('tabs.wellbeing')}>{null}</Screen>;
}
