import { StyleSheet } from 'react-native';
import { space } from '@/constants/theme';
import { RowCard } from './Card';
import { Inline } from './Layout';
import { Text } from './Text';

/** A card of labelled values. A fact with no value is left out. */
export function Facts({ facts }: { facts: Record<string, string | null | undefined | false> }) {
  return (
    <RowCard>
      {Object.entries(facts).map(
        ([label, value]) =>
          !!value && (
            <Inline key={label} wrap gap="none" align="flex-start" style={styles.fact}>
              <Text colour="muted">{label}</Text>
              <Text
                variant="strong"
                selectable
                style={[styles.value, value.includes(' ') && styles.phrase]}
              >
                {value}
              </Text>
            </Inline>
          ),
      )}
    </RowCard>
  );
}

const styles = StyleSheet.create({
  fact: { columnGap: space.lg, paddingVertical: space.md },
  value: { flexGrow: 1, textAlign: 'right' },
  // A phrase wraps beside its label. One long word, such as a reference, moves under it whole.
  phrase: { flexBasis: 0, minWidth: 0 },
});
