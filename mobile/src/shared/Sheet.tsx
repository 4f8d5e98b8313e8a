import { type ReactNode, useEffect, useState } from 'react';
import {
  Animated,
  BackHandler,
  Keyboard,
  KeyboardAvoidingView,
  Platform,
  Pressable,
  ScrollView,
  StyleSheet,
} from 'react-native';
import { Portal } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colours, radius, space } from '@/constants/theme';
import { IconButton } from './IconButton';
import { Inline, Stack } from './Layout';
import { Text } from './Text';

interface Props {
  title: string;
  subtitle?: string;
  onClose: () => void;
  /** Keep a text field's state in a child: state from above arrives late and moves the cursor. */
  children?: ReactNode;
  footer?: ReactNode;
  /** Nearly fills the screen, for children that scroll by themselves. */
  tall?: boolean;
}

/** Slides up over the screen for as long as it is mounted. */
export function Sheet({ title, subtitle, onClose, children, footer, tall }: Props) {
  const insets = useSafeAreaInsets();
  const [translateY] = useState(() => new Animated.Value(120));

  useEffect(() => {
    Keyboard.dismiss();
    const useNativeDriver = Platform.OS !== 'web';
    Animated.timing(translateY, { toValue: 0, duration: 160, useNativeDriver }).start();
  }, [translateY]);

  useEffect(() => {
    if (Platform.OS !== 'android') return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onClose();
      return true;
    });
    return () => subscription.remove();
  }, [onClose]);

  const placement = {
    marginTop: insets.top + space.lg,
    paddingBottom: tall ? 0 : insets.bottom,
    transform: [{ translateY }],
  };
  return (
    <Portal>
      <KeyboardAvoidingView behavior="padding" style={styles.scrim}>
        <Pressable
          accessible={false}
          tabIndex={-1}
          onPress={onClose}
          style={StyleSheet.absoluteFill}
        />
        <Animated.View
          role="dialog"
          aria-modal
          aria-label={title}
          style={[styles.sheet, tall && styles.tall, placement]}
        >
          <Inline style={styles.header}>
            <Stack gap="none" grow>
              <Text variant="title" role="heading" aria-level={2} lines={2}>
                {title}
              </Text>
              {!!subtitle && <Text colour="muted">{subtitle}</Text>}
            </Stack>
            <IconButton icon="close" label="Dismiss" onPress={onClose} />
          </Inline>
          {tall ? (
            children
          ) : (
            <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
              {children}
            </ScrollView>
          )}
          {footer && (
            <Stack gap="sm" style={[styles.footer, tall && { marginBottom: insets.bottom }]}>
              {footer}
            </Stack>
          )}
        </Animated.View>
      </KeyboardAvoidingView>
    </Portal>
  );
}

const styles = StyleSheet.create({
  scrim: {
    flex: 1,
    justifyContent: 'flex-end',
    overflow: 'hidden',
    backgroundColor: colours.scrim,
  },
  sheet: {
    flexShrink: 1,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colours.background,
  },
  tall: { flex: 1 },
  header: { paddingLeft: space.lg, paddingRight: space.sm, paddingTop: space.md },
  content: { gap: space.lg, padding: space.lg, paddingTop: space.sm },
  footer: { padding: space.lg, paddingTop: space.xs },
});
