import { useNavigation } from '@react-navigation/native';

import { translateMessage } from '@/i18n/translate';
import { Button } from '@/ui/Button';

export function PrivacyNoticeLink() {
  const navigation = useNavigation();
  return (
    <Button
      variant="link"
      size="medium"
      label={translateMessage('account.privacyNotice')}
      onPress={() => navigation.navigate('PrivacyNotice', { audience: 'parent' })}
    />
  );
}
