import { useNavigation } from '@react-navigation/native';

import { translateMessage } from '@/i18n/translate';
import { Button, type ButtonProps } from '@/ui/Button';

export function OpenApprovalsButton({
  onPress,
  size,
}: Partial<Pick<ButtonProps, 'onPress' | 'size'>>) {
  const navigation = useNavigation();
  return (
    <Button
      size={size}
      label={translateMessage('business.openApprovals')}
      onPress={() => {
        onPress?.();
        navigation.navigate('ParentTabs', { screen: 'Approvals' }, { pop: true });
      }}
    />
  );
}
