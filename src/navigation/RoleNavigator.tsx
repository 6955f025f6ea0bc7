import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { StatusBar } from 'expo-status-bar';
import type { ComponentType, ReactNode } from 'react';

import type {
  NavigationRole,
  RouteParams,
  Screens,
  StackParams,
} from '@/features/shared/featureDefinition';
import { useThemeColors, useThemeName } from '@/theme/ThemeScope';
import { ScreenChromeContext } from '@/ui/Screen';
import { ToastHost } from '@/ui/Toast';

import { ErrorBoundary } from './ErrorBoundary';
import { FEATURES } from './features';
import { StatusBanner } from './StatusBanner';

const Stack = createNativeStackNavigator<StackParams>();

interface RoleNavigatorProps {
  role: NavigationRole;
  initialRouteName: keyof RouteParams;
  extraScreens?: Screens;
}

/** One stack with every screen, overlay and provider that the features define for `role`. */
export function RoleNavigator({ role, initialRouteName, extraScreens }: RoleNavigatorProps) {
  const colors = useThemeColors();
  const isDark = useThemeName() === 'dark';
  const definitions = FEATURES.flatMap((feature) => feature[role] ?? []);
  const screens: Record<string, ComponentType> = Object.assign(
    {},
    extraScreens,
    ...definitions.map((definition) => definition.screens),
  );

  const content = (
    <>
      <Stack.Navigator
        initialRouteName={initialRouteName}
        screenOptions={{ headerShown: false }}
        screenLayout={({ children, navigation, route }) => {
          const isFirst = navigation.getState().routes[0]?.key === route.key;
          const chrome = {
            onBack: isFirst ? undefined : navigation.goBack,
            banner: <StatusBanner />,
          };
          return (
            <ScreenChromeContext value={chrome}>
              <ErrorBoundary>{children}</ErrorBoundary>
            </ScreenChromeContext>
          );
        }}
      >
        {Object.entries(screens).map(([name, component]) => (
          <Stack.Screen key={name} name={name as keyof RouteParams} component={component} />
        ))}
      </Stack.Navigator>
      {definitions.map(({ Overlay }, index) => Overlay && <Overlay key={index} />)}
    </>
  );

  return (
    <NavigationContainer
      theme={{
        ...DefaultTheme,
        dark: isDark,
        colors: { ...colors, card: colors.surface, notification: colors.primary },
      }}
    >
      <StatusBar style={isDark ? 'light' : 'dark'} />
      {definitions.reduceRight<ReactNode>(
        (children, { Provider }) => (Provider ? <Provider>{children}</Provider> : children),
        content,
      )}
      <ToastHost />
    </NavigationContainer>
  );
}
