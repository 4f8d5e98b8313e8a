import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { colours, TOUCH_TARGET } from '@/constants/theme';
import { fieldStyles } from '@/shared/FieldFrame';
import { Icon } from '@/shared/Icon';
import { Text } from '@/shared/Text';
import { Touchable } from '@/shared/Touchable';

/** Looks like a search field, and opens the screen that has one. */
export function SearchLink() {
  const navigation = useNavigation();
  return (
    <Touchable
      onPress={() => navigation.navigate('Search')}
      style={[fieldStyles.box, styles.quiet]}
    >
      <Icon name="magnify" />
      <Text colour="muted">Search players and clubs</Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({ quiet: { minHeight: TOUCH_TARGET, borderColor: colours.line } });
