import { StyleSheet } from 'react-native';
import { radius, space, tones } from '@/constants/theme';
import { useIsOnline } from '@/store';
import { Icon } from './Icon';
import { Inline } from './Layout';
import { Text } from './Text';

export function OfflineBanner() {
  if (useIsOnline()) return null;
  return (
    <Inline role="status" style={styles.banner}>
      <Icon name="cloud-off-outline" size={18} colour="waiting" />
      <Text variant="label" colour="waiting">
        {"You're offline. Paying and joining need a connection."}
      </Text>
    </Inline>
  );
}

const styles = StyleSheet.create({
  banner: {
    marginHorizontal: space.lg,
    marginTop: space.md,
    marginBottom: space.xs,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radius.control,
    backgroundColor: tones.waiting.fill,
  },
});
