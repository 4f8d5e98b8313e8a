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
            <Inline key={label} gap="lg" align="flex-start" style={styles.fact}>
              <Text colour="muted">{label}</Text>
              <Text variant="strong" selectable style={styles.value}>
                {value}
              </Text>
            </Inline>
          ),
      )}
    </RowCard>
  );
}

const styles = StyleSheet.create({
  fact: { paddingVertical: space.md },
  value: { flex: 1, textAlign: 'right' },
});
