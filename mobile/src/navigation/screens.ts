import type { RouteProp } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';
import type { ComponentType } from 'react';
import type { IconName } from '@/shared/Icon';

type TabName = 'Play' | 'Find' | 'Rankings' | 'Tournaments' | 'Feed';

declare global {
  /** Each file in `routes/` adds its screens' params. */
  interface ScreenParams {
    Tabs: { screen: TabName; params?: object } | undefined;
    ProfileSetup: undefined;
  }
  namespace ReactNavigation {
    interface RootParamList extends ScreenParams {}
  }
}

type Params = Pick<ScreenParams, keyof ScreenParams>;

export interface ScreenProps<Name extends keyof Params> {
  route: RouteProp<Params, Name>;
  navigation: NativeStackNavigationProp<Params, Name>;
}

export interface StackEntry {
  name: string;
  component: ComponentType;
  path?: string;
}

/** A screen above the tabs. With a `path` it has a deep link, and its params must be strings. */
export const screen = <Name extends keyof Params>(
  name: Name,
  component: ComponentType<ScreenProps<Name>>,
  path?: string,
): StackEntry => ({ name, component: component as ComponentType, path });

export interface TabEntry {
  name: TabName;
  icon: IconName;
  activeIcon: IconName;
  component: ComponentType;
}

export interface FeatureRoutes {
  tab?: TabEntry;
  screens: StackEntry[];
}
