import { StyleSheet, View } from 'react-native';
import { type Colour, colours, radius, space, TOUCH_TARGET } from '@/constants/theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Props {
  icon: IconName;
  label: string;
  onPress: () => unknown;
  colour?: Colour;
  unread?: number;
}

export function IconButton({ icon, label, onPress, colour = 'text', unread = 0 }: Props) {
  return (
    <Touchable
      aria-label={unread > 0 ? `${label}, ${unread} unread` : label}
      onPress={onPress}
      style={styles.button}
    >
      <Icon name={icon} size={24} colour={colour} />
      {unread > 0 && (
        <View style={styles.badge}>
          <Text variant="label" colour="onDark" maxFontSizeMultiplier={1}>
            {unread > 9 ? '9+' : unread}
          </Text>
        </View>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
  },
  badge: {
    position: 'absolute',
    top: 3,
    left: 22,
    minWidth: 17,
    alignItems: 'center',
    paddingHorizontal: space.xs,
    borderRadius: radius.round,
    backgroundColor: colours.bad,
  },
});
