import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { radius, space, type Tone, tones } from '@/constants/theme';
import { useIsNarrow } from '@/hooks/useIsNarrow';
import { Icon, type IconName } from './Icon';
import { Inline, Stack } from './Layout';
import { Text } from './Text';

interface Props {
  title?: string;
  text?: string;
  icon?: IconName;
  tone?: Tone;
  action?: ReactNode;
}

/** A tinted remark: a summary, a warning or a prompt. */
export function Note({ title, text, icon, tone = 'brand', action }: Props) {
  const isCrowded = useIsNarrow() && !!action;
  const ink = { color: tones[tone].ink };
  return (
    <Inline
      gap="md"
      role={tone === 'bad' ? 'alert' : undefined}
      style={[styles.note, { backgroundColor: tones[tone].fill }]}
    >
      {icon && !isCrowded && <Icon name={icon} size={24} tone={tone} />}
      <Stack gap="none" grow>
        {!!title && (
          <Text variant={action ? 'strong' : 'heading'} style={ink}>
            {title}
          </Text>
        )}
        {!!text && (
          <Text variant={title ? 'caption' : 'body'} style={ink}>
            {text}
          </Text>
        )}
      </Stack>
      {action}
    </Inline>
  );
}

const styles = StyleSheet.create({
  note: { paddingHorizontal: space.lg, paddingVertical: space.md, borderRadius: radius.card },
});
