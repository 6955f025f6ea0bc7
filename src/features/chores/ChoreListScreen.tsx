import { translateMessage } from '@/i18n/translate';
import { Screen } from '@/ui/Screen';

export function ChoreListScreen() {
  return <Screen title={translateMessage('tabs.chores')}>{null}</Screen>;
}
