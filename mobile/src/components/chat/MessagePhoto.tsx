import { aspectOf } from '@bwalo/core/rules/photos';
import { StyleSheet, View } from 'react-native';
import { Photo } from '@/components/photos/Photo';
import { UploadProgress } from '@/components/photos/UploadProgress';
import { radius, space } from '@/constants/theme';
import { useAppSelector } from '@/store';

const [TALLEST, WIDEST] = [3 / 4, 2];

export function MessagePhoto({ url }: { url: string }) {
  const progress = useAppSelector(({ uploads }) => uploads[url]?.progress);
  const aspectRatio = Math.min(WIDEST, Math.max(TALLEST, aspectOf(url)));
  return (
    <View style={[styles.frame, { aspectRatio }]}>
      <Photo url={url} label="Photo" style={StyleSheet.absoluteFill} />
      {progress !== undefined && <UploadProgress label="Uploading the photo" progress={progress} />}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    justifyContent: 'flex-end',
    padding: space.md,
    overflow: 'hidden',
    borderRadius: radius.control,
  },
});
