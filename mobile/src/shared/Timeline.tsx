import { StyleSheet, View } from 'react-native';
import { colours, space } from '@/constants/theme';
import { Icon } from './Icon';
import { Inline, Stack } from './Layout';
import { Text } from './Text';

const MARKS = {
  done: { name: 'check-circle', colour: 'good' },
  current: { name: 'progress-clock', colour: 'waiting' },
  failed: { name: 'close-circle', colour: 'bad' },
  ahead: { name: 'circle-outline', colour: 'outline' },
} as const;

export interface TimelineStep {
  title: string;
  detail?: string;
  state: keyof typeof MARKS;
}

export function Timeline({ steps }: { steps: TimelineStep[] }) {
  return (
    <View role="list">
      {steps.map(({ title, detail, state }, index) => {
        const isLast = index === steps.length - 1;
        return (
          <Inline key={index} role="listitem" gap="md" align="stretch">
            <Stack gap="none" align="center">
              <Icon {...MARKS[state]} />
              {!isLast && <View style={[styles.thread, state === 'done' && styles.travelled]} />}
            </Stack>
            <Stack gap="none" grow style={!isLast && styles.spaced}>
              <Text variant="strong" colour={state === 'ahead' ? 'muted' : 'text'}>
                {title}
              </Text>
              {!!detail && <Text variant="caption">{detail}</Text>}
            </Stack>
          </Inline>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  thread: { flex: 1, width: 2, marginVertical: 2, backgroundColor: colours.line },
  travelled: { backgroundColor: colours.good },
  spaced: { paddingBottom: space.lg },
});
