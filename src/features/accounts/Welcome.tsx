import { useNavigation } from '@react-navigation/native';
import { useWindowDimensions, View } from 'react-native';

import { translateMessage } from '@/i18n/translate';
import { Avatar } from '@/ui/Avatar';
import { Button } from '@/ui/Button';
import { MoneyJarIllustration } from '@/ui/illustrations/MoneyJarIllustration';
import { Screen } from '@/ui/Screen';
import { Text } from '@/ui/Text';

export function Welcome() {
  const navigation = useNavigation();
  const { width, fontScale } = useWindowDimensions();
  const jarSize = Math.min((width * 0.52) / Math.sqrt(fontScale), 320);
  return (
    <Screen
      hasSunburst
      footer={
        <View className="gap-3">
          <Button
            label={translateMessage('welcome.parent')}
            onPress={() => navigation.navigate('SignUp')}
          />
          <Button
            variant="outline"
            label={translateMessage('welcome.child')}
            onPress={() => navigation.navigate('ClaimCode')}
          />
          <Text variant="secondary" maxFontSizeMultiplier={1.4} className="py-1 text-center">
            {translateMessage('welcome.trial')}
          </Text>
        </View>
      }
    >
      <View className="grow items-center justify-center gap-2">
        <View className="flex-row items-stretch gap-3 pb-5">
          <View className="items-end justify-between py-2">
            <Avatar name="fox" size={jarSize * 0.32} />
            <Avatar name="frog" size={jarSize * 0.27} />
          </View>
          <MoneyJarIllustration size={jarSize} />
          <View className="justify-between pb-3">
            <Avatar name="owl" size={jarSize * 0.28} />
            <Avatar name="rabbit" size={jarSize * 0.32} />
          </View>
        </View>
        <Text variant="display" role="heading">
          {translateMessage('common.appName')}
        </Text>
        <Text tone="secondary" className="text-center" style={{ maxWidth: 220 * fontScale }}>
          {translateMessage('welcome.tagline')}
        </Text>
      </View>
    </Screen>
  );
}
