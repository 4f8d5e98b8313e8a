import { aspectOf } from '@bwalo/core/rules/photos';
import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { Photo } from '@/components/photos/Photo';
import { radius } from '@/constants/theme';
import { Touchable } from '@/shared/Touchable';

const SEAM = 3;
const [TALLEST, WIDEST] = [0.8, 2];

/** For one to four photos: the grid's shape, and which photos stand in each column. */
const LAYOUTS = [
  { columns: [[0]] },
  { columns: [[0], [1]], aspect: 1.7 },
  { columns: [[0], [1, 2]], aspect: 1.4 },
  {
    columns: [
      [0, 2],
      [1, 3],
    ],
    aspect: 1.3,
  },
];

export function PhotoGrid({ urls, title }: { urls: string[]; title: string }) {
  const navigation = useNavigation();
  const layout = LAYOUTS[urls.length - 1];
  if (!layout) return null;
  const aspectRatio = layout.aspect ?? Math.min(WIDEST, Math.max(TALLEST, aspectOf(urls[0] ?? '')));
  return (
    <View style={[styles.grid, { aspectRatio }]}>
      {layout.columns.map((column) => (
        <View key={column[0]} style={styles.column}>
          {column.map((index) => (
            <Touchable
              key={index}
              aria-label={`Open photo ${index + 1} of ${urls.length}`}
              onPress={() => navigation.navigate('PhotoViewer', { urls, index, title })}
              style={styles.fill}
            >
              <Photo url={urls[index] ?? ''} style={styles.fill} />
            </Touchable>
          ))}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', gap: SEAM, overflow: 'hidden', borderRadius: radius.control },
  column: { flex: 1, gap: SEAM },
  fill: { flex: 1 },
});
