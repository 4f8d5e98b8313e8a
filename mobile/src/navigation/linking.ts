import type {
  LinkingOptions,
  NavigatorScreenParams,
  ParamListBase,
} from '@react-navigation/native';
import { stackScreens, tabs } from './routes';

export const linking: LinkingOptions<{ Tabs: NavigatorScreenParams<ParamListBase> }> = {
  prefixes: ['bwalo://'],
  config: {
    path: 'app',
    initialRouteName: 'Tabs',
    screens: {
      Tabs: { screens: Object.fromEntries(tabs.map(({ name }) => [name, name.toLowerCase()])) },
      ...Object.fromEntries(stackScreens.flatMap(({ name, path }) => (path ? [[name, path]] : []))),
    },
  },
};
