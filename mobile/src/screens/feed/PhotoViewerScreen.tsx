import { StatusBar } from 'expo-status-bar';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { FullPhoto } from '@/components/photos/FullPhoto';
import { Photo } from '@/components/photos/Photo';
import { colours, radius, space } from '@/constants/theme';
import type { ScreenProps } from '@/navigation/screens';
import { IconButton } from '@/shared/IconButton';
import { Inline, Stack } from '@/shared/Layout';
import { Text } from '@/shared/Text';
import { Touchable } from '@/shared/Touchable';

export function PhotoViewerScreen({ route, navigation }: ScreenProps<'PhotoViewer'>) {
  const { urls, title = 'Photo' } = route.params;
  const [index, setIndex] = useState(route.params.index ?? 0);
  const place = `${index + 1} of ${urls.length}`;
  const hasSeveral = urls.length > 1;
  const close = () => navigation.goBack();
  return (
    <SafeAreaView style={styles.screen}>
      <StatusBar style="light" />
      <Inline gap="xs" style={styles.bar}>
        <IconButton icon="close" label="Close" colour="onDark" onPress={close} />
        <Stack gap="none" grow>
          <Text variant="heading" colour="onDark" role="heading" lines={1}>
            {title}
          </Text>
          {hasSeveral && (
            <Text variant="caption" colour="onDarkMuted">
              {place}
            </Text>
          )}
        </Stack>
      </Inline>
      <FullPhoto
        key={index}
        url={urls[index] ?? ''}
        label={`Photo ${place}`}
        onTurn={(step) => urls[index + step] && setIndex(index + step)}
        onDismiss={close}
      />
      <Inline justify="center" style={styles.bar}>
        {hasSeveral &&
          urls.map((url, each) => (
            <Touchable
              key={url}
              role="radio"
              aria-checked={each === index}
              aria-label={`Photo ${each + 1}`}
              onPress={() => setIndex(each)}
            >
              <View style={[styles.ring, each === index && styles.current]}>
                <Photo url={url} style={styles.thumbnail} />
              </View>
            </Touchable>
          ))}
      </Inline>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colours.text },
  bar: { minHeight: 76, paddingHorizontal: space.sm, paddingVertical: space.md },
  ring: { padding: 2, borderRadius: radius.control, borderWidth: 2, borderColor: 'transparent' },
  current: { borderColor: colours.onDark },
  thumbnail: { width: 48, height: 48, borderRadius: space.sm },
});
