import { LinearGradient } from 'expo-linear-gradient';
import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { Divider } from 'react-native-paper';
import { colours, radius, shadows, space } from '@/constants/theme';

export function Card({ style, ...rest }: ViewProps) {
  return <View style={[styles.card, styles.padded, style]} {...rest} />;
}

/** A card of rows with a line between each. */
export function RowCard({ children }: { children: ReactNode }) {
  return (
    <View style={[styles.card, styles.rows]}>
      {Children.toArray(children).map((row, index) => (
        <Fragment key={isValidElement(row) ? row.key : index}>
          {index > 0 && <Divider />}
          {row}
        </Fragment>
      ))}
    </View>
  );
}

/** The deep teal card for the one thing that matters most on a screen. */
export function FeatureCard({ style, ...rest }: ViewProps) {
  return (
    <LinearGradient
      colors={[colours.deep, colours.primary]}
      start={{ x: 0, y: 0 }}
      end={{ x: 1, y: 1 }}
      style={[styles.feature, styles.padded, style]}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: radius.card, backgroundColor: colours.card, boxShadow: shadows.card },
  feature: { borderRadius: radius.card, backgroundColor: colours.deep, overflow: 'hidden' },
  padded: { padding: space.lg, gap: space.md },
  rows: { paddingHorizontal: space.lg },
});
