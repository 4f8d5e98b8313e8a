import { thumbnailOf } from '@bwalo/core/rules/photos';
import { Image } from 'expo-image';
import { useState } from 'react';
import { ActivityIndicator, Animated, StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { colours, space } from '@/constants/theme';
import { Button } from '@/shared/Button';
import { Note } from '@/shared/Note';
import { type Swipes, usePhotoGestures } from './usePhotoGestures';

/** The full-size photo, over its thumbnail until it has loaded. */
export function FullPhoto({ url, label, ...swipes }: Swipes & { url: string; label: string }) {
  const [state, setState] = useState<'loading' | 'loaded' | 'failed'>('loading');
  const { gesture, transform, onLayout } = usePhotoGestures(url, swipes);
  return (
    <View style={styles.frame} onLayout={onLayout}>
      <GestureDetector gesture={gesture}>
        <View collapsable={false} style={StyleSheet.absoluteFill}>
          <Animated.View style={[styles.picture, { transform }]}>
            {state !== 'loaded' && (
              <Image
                source={{ uri: thumbnailOf(url) }}
                accessibilityLabel="Preview"
                contentFit="contain"
                style={StyleSheet.absoluteFill}
              />
            )}
            {state !== 'failed' && (
              <Image
                source={{ uri: url }}
                accessible
                accessibilityLabel={label}
                contentFit="contain"
                allowDownscaling={false}
                onLoad={() => setState('loaded')}
                onError={() => setState('failed')}
                style={StyleSheet.absoluteFill}
              />
            )}
          </Animated.View>
        </View>
      </GestureDetector>
      {state === 'loading' && (
        <ActivityIndicator aria-label="Loading" color={colours.onDark} style={styles.status} />
      )}
      {state === 'failed' && (
        <View style={styles.status}>
          <Note
            tone="waiting"
            title="The full photo didn't load"
            text="Check your data or Wi-Fi."
            action={<Button small label="Retry" onPress={() => setState('loading')} />}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, justifyContent: 'flex-end', overflow: 'hidden' },
  picture: { flex: 1, pointerEvents: 'none' },
  status: { margin: space.lg },
});
