import { Pressable, StyleSheet } from 'react-native';
import { Switch } from 'react-native-paper';
import { TOUCH_TARGET } from '@/constants/theme';
import { Inline } from './Layout';
import { Text } from './Text';

interface Props {
  label: string;
  detail?: string;
  value: boolean;
  onChange: (value: boolean) => void;
}

/** A setting that is on or off. Its words are part of what can be tapped. */
export function SwitchRow({ label, detail, value, onChange }: Props) {
  return (
    <Inline gap="md">
      <Pressable
        accessible={false}
        tabIndex={-1}
        onPress={() => onChange(!value)}
        style={styles.words}
      >
        <Text variant="strong">{label}</Text>
        {!!detail && <Text variant="caption">{detail}</Text>}
      </Pressable>
      <Switch aria-label={label} value={value} onValueChange={onChange} />
    </Inline>
  );
}

const styles = StyleSheet.create({
  words: { flex: 1, justifyContent: 'center', minHeight: TOUCH_TARGET },
});
