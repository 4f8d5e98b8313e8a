import { formatInMalawi, type Instant } from '@bwalo/core/rules/time';
import { StyleSheet, View } from 'react-native';
import { colours, radius, space } from '@/constants/theme';
import { Text } from './Text';

export function DateTile({ date }: { date: Instant }) {
  return (
    <View style={styles.tile}>
      <Text variant="caption" colour="deep">
        {formatInMalawi(date, 'EEE').toUpperCase()}
      </Text>
      <Text variant="heading" colour="deep">
        {formatInMalawi(date, 'd')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    minWidth: 48,
    minHeight: 48,
    padding: space.xs,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.control,
    backgroundColor: colours.mist,
  },
});
