import { useNavigation } from '@react-navigation/native';
import Lock from 'lucide-react-native/icons/lock';
import Plus from 'lucide-react-native/icons/plus';
import { View } from 'react-native';

import type { Profile } from '@/auth/profiles';
import { translateMessage } from '@/i18n/translate';
import { Avatar } from '@/ui/Avatar';
import { Button } from '@/ui/Button';
import { Card } from '@/ui/Card';
import { IconCircle } from '@/ui/Icon';
import { Screen } from '@/ui/Screen';
import { Text } from '@/ui/Text';
import { useIsTextLarge } from '@/ui/useIsTextLarge';

export function ProfilePicker({ profiles }: { profiles: Profile[] }) {
  const navigation = useNavigation();
  const isTextLarge = useIsTextLarge();
  const hasParent = profiles.some(({ role }) => role === 'parent');
  return (
    <Screen
      hasSunburst
      footer={
        <>
          <Button
            variant="outline"
            icon={Plus}
            label={translateMessage('profiles.addChild')}
            onPress={() => navigation.navigate('ClaimCode')}
          />
          {!hasParent && (
            <Button
              variant="link"
              size="medium"
              label={translateMessage('profiles.parentSignIn')}
              onPress={() => navigation.navigate('SignIn')}
            />
          )}
        </>
      }
    >
      <View className="grow justify-center gap-6">
        <Text variant="display" role="heading" className="text-center">
          {translateMessage('profiles.title')}
        </Text>
        <View className="flex-row flex-wrap justify-center gap-3">
          {profiles.map((profile) => (
            <Card
              key={profile.id}
              className={`items-center ${isTextLarge ? 'w-full' : 'w-[47%]'}`}
              onPress={() =>
                navigation.navigate(profile.role === 'child' ? 'Pin' : 'ParentUnlock', {
                  profileId: profile.id,
                })
              }
            >
              {profile.role === 'child' ? (
                <Avatar name={profile.avatar} size={88} />
              ) : (
                <IconCircle icon={Lock} size={88} />
              )}
              <View className="-mx-3 self-stretch">
                <Text variant="rowTitle" className="text-center">
                  {profile.name}
                </Text>
                {profile.role === 'parent' && (
                  <Text variant="secondary" className="text-center">
                    {translateMessage('profiles.parent')}
                  </Text>
                )}
              </View>
            </Card>
          ))}
        </View>
      </View>
    </Screen>
  );
}
