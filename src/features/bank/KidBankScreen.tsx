import { BankScreen } from './BankScreen';

import { useProfile } from '@/auth/profileHooks';
import { translateMessage } from '@/i18n/translate';

export function KidBankScreen() {
  return <BankScreen childId={useProfile().id} title={translateMessage('bank.title.child')} />;
}
