import { StyleSheet, View } from 'react-native';
import { colours, radius } from '@/constants/theme';

export function UploadProgress({ label, progress }: { label: string; progress: number }) {
  const percent = Math.round(progress * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <View style={[styles.done, { width: `${percent}%` }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { padding: 1, borderRadius: radius.round, backgroundColor: colours.mist },
  done: { minWidth: 5, height: 5, borderRadius: radius.round, backgroundColor: colours.primary },
});
