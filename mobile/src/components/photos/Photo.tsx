import { thumbnailOf } from '@bwalo/core/rules/photos';
import { Image } from 'expo-image';
import { useState } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { colours } from '@/constants/theme';
import { Icon } from '@/shared/Icon';
import { useIsOnline } from '@/store';

interface Props {
  /** An uploaded photo's URL, or a file on the phone. */
  url: string;
  /** Leave it out inside a control that has a label of its own. */
  label?: string;
  /** Gives it a size, which the photo fills. */
  style?: StyleProp<ViewStyle>;
}

/** A photo's thumbnail. Only the viewer spends data on the full size. */
export function Photo({ url, label = '', style }: Props) {
  // A photo that failed is tried again when the connection changes.
  const attempt = `${useIsOnline()} ${url}`;
  const [failedAttempt, setFailedAttempt] = useState<string>();
  if (failedAttempt && failedAttempt !== attempt) setFailedAttempt(undefined);
  return (
    <View aria-hidden={!label} style={[styles.frame, style]}>
      {failedAttempt ? (
        <Icon name="image-off-outline" size={28} colour="outline" />
      ) : (
        <Image
          source={{ uri: thumbnailOf(url) }}
          accessibilityLabel={label}
          accessible={!!label}
          cachePolicy="memory-disk"
          onError={() => setFailedAttempt(attempt)}
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    backgroundColor: colours.mist,
  },
});
