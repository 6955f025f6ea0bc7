import { type BottomTabBarProps, createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { LucideIcon } from 'lucide-react-native';
import type { ComponentType } from 'react';
import { View } from 'react-native';

import { Icon } from '@/ui/Icon';
import { ScreenChromeContext } from '@/ui/Screen';
import { Text } from '@/ui/Text';
import { Touchable } from '@/ui/Touchable';

import { ErrorBoundary } from './ErrorBoundary';
import { StatusBanner } from './StatusBanner';

export interface TabDefinition<Name extends string = string> {
  name: Name;
  label: string;
  icon: LucideIcon;
  component: ComponentType;
  badgeCount?: number;
}

const Tabs = createBottomTabNavigator();
const TAB_CHROME = { hasTabBar: true, banner: <StatusBanner /> };

export function TabNavigator({ tabs }: { tabs: TabDefinition[] }) {
  return (
    <ScreenChromeContext value={TAB_CHROME}>
      <Tabs.Navigator
        screenOptions={{ headerShown: false }}
        screenLayout={({ children }) => <ErrorBoundary>{children}</ErrorBoundary>}
        tabBar={(props) => <TabBar {...props} tabs={tabs} />}
      >
        {tabs.map(({ name, component }) => (
          <Tabs.Screen key={name} name={name} component={component} />
        ))}
      </Tabs.Navigator>
    </ScreenChromeContext>
  );
}

function TabBar({
  tabs,
  state,
  navigation,
  insets,
}: BottomTabBarProps & { tabs: TabDefinition[] }) {
  return (
    <View className="border-t border-border bg-surface" style={{ paddingBottom: insets.bottom }}>
      <View role="tablist" className="w-full max-w-content flex-row self-center px-1">
        {tabs.map((tab, index) => (
          <TabButton
            key={tab.name}
            tab={tab}
            isSelected={index === state.index}
            onPress={() => navigation.navigate(tab.name)}
          />
        ))}
      </View>
    </View>
  );
}

function TabButton({
  tab,
  isSelected,
  onPress,
}: {
  tab: TabDefinition;
  isSelected: boolean;
  onPress: () => void;
}) {
  const { label, icon, badgeCount } = tab;
  return (
    <Touchable
      role="tab"
      aria-selected={isSelected}
      aria-label={badgeCount ? `${label}, ${badgeCount}` : label}
      className="flex-auto items-center gap-0.5 py-2"
      onPress={onPress}
    >
      <View
        className={`h-8 w-14 items-center justify-center rounded-full ${isSelected ? 'bg-tint-orange' : 'bg-transparent'}`}
      >
        <Icon icon={icon} size={23} color={isSelected ? 'primary' : 'textSecondary'} />
        {Boolean(badgeCount) && (
          <View className="absolute -top-1 right-0 min-w-5 items-center rounded-full bg-primary px-1 py-0.5">
            <Text variant="caption" tone="onPrimary" maxFontSizeMultiplier={1}>
              {badgeCount}
            </Text>
          </View>
        )}
      </View>
      <Text
        variant="caption"
        tone={isSelected ? 'primary' : 'secondary'}
        numberOfLines={1}
        maxFontSizeMultiplier={1.15}
      >
        {label}
      </Text>
    </Touchable>
  );
}
