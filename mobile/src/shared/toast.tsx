import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig, type ToastConfigParams } from 'react-native-toast-message';
import { type Colour, colours, radius, shadows, space } from '@/constants/theme';
import { Icon, type IconName } from './Icon';
import { Inline } from './Layout';
import { Text } from './Text';

interface Props extends ToastConfigParams<unknown> {
  icon: IconName;
  colour: Colour;
}

function Message({ text1: text, isVisible, icon, colour }: Props) {
  if (!text) return null;
  return (
    <Inline role="status" aria-live="polite" aria-hidden={!isVisible} style={styles.toast}>
      <Icon name={icon} colour={colour} />
      <Text variant="strong">{text}</Text>
    </Inline>
  );
}

const config: ToastConfig = {
  success: (params) => <Message {...params} icon="check-circle" colour="good" />,
  error: (params) => <Message {...params} icon="alert-circle" colour="bad" />,
  info: (params) => <Message {...params} icon="information" colour="primary" />,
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
    // Even a short one covers a header's title, instead of leaving stray letters around it.
    minWidth: '76%',
    minHeight: 52,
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
