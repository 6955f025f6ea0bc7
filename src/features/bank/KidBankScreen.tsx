import { useProfile } from '@/auth/profileHooks';
import { translateMessage } from '@/i18n/translate';

import { BankScreen } from './BankScreen';

export function KidBankScreen() {
  return <BankScreen childId={useProfile().id} title={translateMessage('bank.title.child')} />;
}
