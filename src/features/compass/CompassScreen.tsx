import { translateMessage } from '@/i18n/translate';
import { Screen } from '@/ui/Screen';

export function CompassScreen() {
  return <Screen title={translateMessage('tabs.compass')}>{null}</Screen>;
}
