import { type BottomTabBarProps, createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { StyleSheet, View } from 'react-native';
import { colours, radius, shadows, space } from '@/constants/theme';
import { useIsNarrow } from '@/hooks/useIsNarrow';
import { Icon } from '@/shared/Icon';
import { Text } from '@/shared/Text';
import { Touchable } from '@/shared/Touchable';
import { tabs } from './routes';

const Tab = createBottomTabNavigator();

function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const paddingHorizontal = useIsNarrow() ? 10 : 14;
  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {tabs.map(({ name, icon, activeIcon }, index) => {
        const isActive = index === state.index;
        const colour = isActive ? 'primary' : 'muted';
        return (
          <Touchable
            key={name}
            role="tab"
            aria-label={name}
            aria-selected={isActive}
            onPress={() => navigation.navigate(name)}
            style={styles.tab}
          >
            <View style={[styles.indicator, { paddingHorizontal }, isActive && styles.active]}>
              <Icon name={isActive ? activeIcon : icon} size={24} colour={colour} />
            </View>
            <Text
              variant={isActive ? 'label' : 'caption'}
              colour={colour}
              lines={1}
              maxFontSizeMultiplier={1.1}
            >
              {name}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

export function Tabs() {
  return (
    <Tab.Navigator tabBar={(props) => <TabBar {...props} />} screenOptions={{ headerShown: false }}>
      {tabs.map(({ name, component }) => (
        <Tab.Screen key={name} name={name} component={component} />
      ))}
    </Tab.Navigator>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    paddingHorizontal: space.xs,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colours.card,
    boxShadow: shadows.raised,
  },
  tab: { flexGrow: 1, alignItems: 'center', gap: 2, paddingVertical: space.sm },
  indicator: {
    paddingVertical: 3,
    borderRadius: radius.card,
    overflow: 'hidden',
  },
  active: { backgroundColor: colours.mist },
});
