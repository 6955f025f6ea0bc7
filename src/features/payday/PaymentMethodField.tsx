import Amphora from 'lucide-react-native/icons/amphora';
import Banknote from 'lucide-react-native/icons/banknote';
import Landmark from 'lucide-react-native/icons/landmark';

import { translateMessage } from '@/i18n/translate';
import { TileGroup } from '@/ui/TileGroup';

import type { PaydayRun } from './queries';

const METHOD_OPTIONS = [
  { value: 'cash' as const, icon: Banknote, label: translateMessage('bank.method.cash') },
  { value: 'transfer' as const, icon: Landmark, label: translateMessage('bank.method.transfer') },
  { value: 'jar' as const, icon: Amphora, label: translateMessage('bank.method.jar') },
];

interface PaymentMethodFieldProps {
  value: PaydayRun['method'];
  onChange: (method: PaydayRun['method']) => void;
}

export function PaymentMethodField(props: PaymentMethodFieldProps) {
  return (
    <TileGroup label={translateMessage('payday.method')} options={METHOD_OPTIONS} {...props} />
  );
}
