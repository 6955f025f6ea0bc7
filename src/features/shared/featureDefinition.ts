import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { ComponentType, ReactNode } from 'react';

export type ParentTabParams = Record<
  'Home' | 'Approvals' | 'Chores' | 'Wellbeing' | 'Settings',
  undefined
>;
export type ChildTabParams = Record<'Today' | 'Bank' | 'Business' | 'Compass' | 'Jar', undefined>;

/** Route names and their parameters. Each feature adds its own in its `feature.ts`. */
export interface RouteParams {
  ParentTabs: NavigatorScreenParams<ParentTabParams> | undefined;
  ChildTabs: NavigatorScreenParams<ChildTabParams> | undefined;
}

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type
    interface RootParamList extends RouteParams {}
  }
}

export type StackParams = { [Name in keyof RouteParams]: RouteParams[Name] };
export type ScreenProps<Name extends keyof RouteParams> = NativeStackScreenProps<StackParams, Name>;
export type Screens = { [Name in keyof RouteParams]?: ComponentType<ScreenProps<Name>> };

export interface RoleDefinition {
  screens?: Screens;
  /** Mounted above the screens for as long as the role is: socket listeners, celebrations. */
  Overlay?: ComponentType;
  /** Wraps the role's screens and overlays. */
  Provider?: ComponentType<{ children: ReactNode }>;
}

/** "signedOut" has no open profile, and "setup" is a parent who has no family yet. */
export type NavigationRole = 'signedOut' | 'setup' | 'parent' | 'child';

/** What a feature contributes to each navigator. */
export type FeatureDefinition = Partial<Record<NavigationRole, RoleDefinition>>;
