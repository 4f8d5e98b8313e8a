import { StyleSheet } from 'react-native';
import { radius, space, type Tone, tones } from '@/constants/theme';
import { Icon, type IconName } from './Icon';
import { Inline } from './Layout';
import { Text } from './Text';

export interface PillProps {
  label: string;
  tone?: Tone;
  icon?: IconName;
}

export function Pill({ label, tone = 'brand', icon }: PillProps) {
  return (
    <Inline gap="xs" style={[styles.pill, { backgroundColor: tones[tone].fill }]}>
      {icon && <Icon name={icon} size={14} tone={tone} />}
      <Text variant="label" lines={1} style={{ color: tones[tone].ink }}>
        {label}
      </Text>
    </Inline>
  );
}

const styles = StyleSheet.create({
  pill: { paddingHorizontal: 10, paddingVertical: space.xs, borderRadius: radius.round },
});
