import { markSvg } from '@bwalo/core/brand';
import { LinearGradient } from 'expo-linear-gradient';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Svg, { Path, SvgXml } from 'react-native-svg';
import { colours, radius, space } from '@/constants/theme';
import { Card } from '@/shared/Card';
import { Stack } from '@/shared/Layout';
import { Text } from '@/shared/Text';

/** The mark over a court at dawn, with a card at the foot. */
export function BrandBackdrop({ children }: { children?: ReactNode }) {
  const insets = useSafeAreaInsets();
  const clearOfBars = { paddingTop: insets.top, paddingBottom: insets.bottom + space.lg };
  return (
    <LinearGradient colors={[colours.deep, colours.primary]} style={styles.screen}>
      <StatusBar style="light" />
      <View aria-hidden style={styles.court}>
        <Svg
          width="100%"
          height="100%"
          viewBox="0 0 390 400"
          preserveAspectRatio="none"
          fill="none"
        >
          <Path d="M70 1h250l210 399h-670z" fill={colours.onDarkFaint} opacity={0.5} />
          <Path
            d="M70 1h250l210 399h-670zM56 28h278M-40 210h470M195 28v182"
            stroke={colours.onDarkLine}
            strokeWidth={1.5}
            opacity={0.6}
          />
          <Path d="M24 78h342" stroke={colours.onDarkLine} strokeWidth={22} strokeDasharray="1 5" />
          <Path d="M24 90V66h342v24" stroke={colours.onDarkLine} strokeWidth={2.5} />
        </Svg>
      </View>
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        <ScrollView
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[styles.content, clearOfBars]}
        >
          <Stack gap="xs" align="center" justify="center" style={styles.brand}>
            <SvgXml aria-hidden xml={markSvg} width={136} height={85} />
            <Text variant="display" colour="onDark" role="heading" style={styles.name}>
              Bwalo
            </Text>
            <Text variant="lead" colour="onDarkMuted">
              Padel across Malawi
            </Text>
          </Stack>
          {children && <Card style={styles.card}>{children}</Card>}
        </ScrollView>
      </KeyboardAvoidingView>
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colours.deep },
  fill: { flex: 1 },
  court: { position: 'absolute', left: 0, right: 0, bottom: 0, height: '47%' },
  content: { flexGrow: 1, paddingHorizontal: space.lg },
  brand: { flexGrow: 1, paddingVertical: space.xl },
  name: { fontSize: 44, lineHeight: 54 },
  card: { padding: 20, gap: space.lg, borderRadius: radius.sheet },
});
