import { useIsFocused, useNavigation } from '@react-navigation/native';
import { LinearGradient } from 'expo-linear-gradient';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ChatsButton } from '@/components/chat/ChatsButton';
import { ShopButton } from '@/components/shop/ShopButton';
import { colours, space, TOUCH_TARGET } from '@/constants/theme';
import { useAttention } from '@/hooks/api/activity';
import { useMe } from '@/hooks/api/me';
import { useOwnProfile } from '@/hooks/api/profiles';
import { useIsNarrow } from '@/hooks/useIsNarrow';
import { Avatar } from '@/shared/Avatar';
import { IconButton } from '@/shared/IconButton';
import { Inline, Stack } from '@/shared/Layout';
import { OfflineBanner } from '@/shared/OfflineBanner';
import { Text } from '@/shared/Text';
import { Touchable } from '@/shared/Touchable';

interface Props {
  title: string;
  subtitle: string;
  children: ReactNode;
}

/** The aqua wash and the header that every tab shares. */
export function TabScreen({ title, subtitle, children }: Props) {
  const navigation = useNavigation();
  const me = useMe();
  const unread = useAttention({}).data?.unread;
  const isNarrow = useIsNarrow();
  const insets = useSafeAreaInsets();
  // Fetched ahead, so that the avatar opens a profile even offline.
  useOwnProfile({ id: me.id });
  return (
    <View style={[styles.screen, { paddingTop: insets.top }]}>
      {useIsFocused() && <StatusBar style="dark" />}
      <LinearGradient colors={[colours.mist, colours.background]} style={styles.wash} />
      <Inline gap="none" style={styles.header}>
        <Stack gap="none" grow>
          <Text variant={isNarrow ? 'heading' : 'title'} role="heading" lines={1}>
            {title}
          </Text>
          <Text variant="caption" lines={2}>
            {subtitle}
          </Text>
        </Stack>
        <ShopButton />
        <ChatsButton />
        <IconButton
          icon="bell-outline"
          label="Activity"
          unread={unread}
          onPress={() => navigation.navigate('Activity')}
        />
        <Touchable
          aria-label="Your profile"
          onPress={() => navigation.navigate('Profile', { id: me.id })}
        >
          <Avatar name={me.name} size={TOUCH_TARGET} ringed />
        </Touchable>
      </Inline>
      <OfflineBanner />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  wash: { position: 'absolute', top: 0, left: 0, right: 0, height: 260 },
  header: { paddingHorizontal: space.lg, paddingTop: space.lg, paddingBottom: space.xs },
});
