import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig } from 'react-native-toast-message';
import { type Colour, colours, radius, shadows, space } from '@/constants/theme';
import { Icon, type IconName } from './Icon';
import { Inline } from './Layout';
import { Text } from './Text';

function Message({ text, icon, colour }: { text?: string; icon: IconName; colour: Colour }) {
  if (!text) return null;
  return (
    <Inline role="status" aria-live="polite" style={styles.toast}>
      <Icon name={icon} colour={colour} />
      <Text variant="strong">{text}</Text>
    </Inline>
  );
}

const config: ToastConfig = {
  success: ({ text1 }) => <Message text={text1} icon="check-circle" colour="good" />,
  error: ({ text1 }) => <Message text={text1} icon="alert-circle" colour="bad" />,
  info: ({ text1 }) => <Message text={text1} icon="information" colour="primary" />,
};

export function Toasts() {
  return <Toast config={config} topOffset={useSafeAreaInsets().top + space.md} />;
}

export const toast = {
  done: (text1: string) => Toast.show({ type: 'success', text1, visibilityTime: 2500 }),
  info: (text1: string) => Toast.show({ type: 'info', text1 }),
  error: (text1: string) => Toast.show({ type: 'error', text1, visibilityTime: 6000 }),
};

const styles = StyleSheet.create({
  toast: {
    marginHorizontal: space.lg,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    borderRadius: radius.card,
    backgroundColor: colours.card,
    boxShadow: shadows.raised,
    // The header's buttons stay usable under it.
    pointerEvents: 'none',
  },
});
