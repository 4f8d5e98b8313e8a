import { useIsFocused, useNavigation } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colours, radius, space } from '@/constants/theme';
import type { IconName } from './Icon';
import { IconButton } from './IconButton';
import { Inline, Stack } from './Layout';
import { OfflineBanner } from './OfflineBanner';
import { Text, titleVariantFor } from './Text';

interface Props {
  title: string;
  subtitle?: string;
  actions?: ({ icon: IconName; label: string; onPress: () => unknown } | false | undefined)[];
  /** Stays at the foot, above the keyboard: the screen's main action. */
  footer?: ReactNode;
  /** Usually a `ScrollBody` or a `PagedList`. */
  children: ReactNode;
}

/** A teal header over a round-cornered sheet. */
export function StackScreen({ title, subtitle, actions = [], footer, children }: Props) {
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const hasBack = navigation.canGoBack();
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.screen}>
      {isFocused && <StatusBar style="light" />}
      <Inline gap="xs" style={[styles.header, { marginTop: insets.top }, !hasBack && styles.flush]}>
        {hasBack && (
          <IconButton
            icon="chevron-left"
            label="Back"
            colour="onDark"
            onPress={() => navigation.goBack()}
          />
        )}
        <Stack gap="none" grow>
          <Text variant={titleVariantFor(title)} colour="onDark" role="heading" lines={2}>
            {title}
          </Text>
          {!!subtitle && (
            <Text variant="caption" colour="onDark" lines={1}>
              {subtitle}
            </Text>
          )}
        </Stack>
        {actions.map(
          (action) => action && <IconButton key={action.label} colour="onDark" {...action} />,
        )}
      </Inline>
      <View style={[styles.sheet, !footer && { paddingBottom: insets.bottom }]}>
        <OfflineBanner />
        {children}
      </View>
      {!!footer && (
        <View style={[styles.footer, { paddingBottom: insets.bottom + space.md }]}>{footer}</View>
      )}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colours.primary },
  header: { minHeight: 76, paddingHorizontal: space.sm, paddingVertical: space.sm },
  flush: { paddingLeft: space.lg },
  sheet: {
    flex: 1,
    overflow: 'hidden',
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colours.background,
  },
  footer: {
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingTop: space.md,
    borderTopWidth: 1,
    borderColor: colours.line,
    backgroundColor: colours.card,
  },
});
