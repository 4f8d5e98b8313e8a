import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from './Button';
import { FieldError } from './FieldFrame';
import { Inline, Stack } from './Layout';
import { Text } from './Text';

interface Props {
  title: string;
  link?: { label: string; onPress: () => unknown };
  error?: string;
  children?: ReactNode;
}

export function Section({ title, link, error, children }: Props) {
  return (
    <Stack gap="sm">
      <Inline justify="space-between">
        <Text variant="heading" role="heading" aria-level={2}>
          {title}
        </Text>
        {link && (
          <View style={styles.link}>
            <Button variant="text" small {...link} />
          </View>
        )}
      </Inline>
      {children}
      <FieldError message={error} />
    </Stack>
  );
}

// The link keeps its full touch target without making the heading taller.
const styles = StyleSheet.create({ link: { marginVertical: -11 } });
