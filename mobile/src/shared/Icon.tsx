import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { StyleSheet, View } from 'react-native';
import { type Colour, colours, radius, type Tone, tones } from '@/constants/theme';

export type IconName = keyof typeof MaterialCommunityIcons.glyphMap;

interface Props {
  name: IconName;
  size?: number;
  colour?: Colour;
  tone?: Tone;
}

export function Icon({ name, size = 22, colour = 'primary', tone }: Props) {
  const color = tone ? tones[tone].ink : colours[colour];
  return <MaterialCommunityIcons name={name} size={size} color={color} aria-hidden />;
}

/** An icon on a tinted disc, which stands where an avatar would. */
export function IconDisc({ name, size = 40, tone = 'brand' }: Omit<Props, 'colour'>) {
  return (
    <View style={[styles.disc, { width: size, height: size, backgroundColor: tones[tone].fill }]}>
      <Icon name={name} size={size * 0.52} tone={tone === 'brand' ? undefined : tone} />
    </View>
  );
}

const styles = StyleSheet.create({
  disc: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.round },
});
