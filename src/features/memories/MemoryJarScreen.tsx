import { translateMessage } from '@/i18n/translate';
import { Screen } from '@/ui/Screen';

export function MemoryJarScreen() {
  return <Screen title={translateMessage('tabs.jar')}>{null}</Screen>;
}
