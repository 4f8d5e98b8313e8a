import type { ReactElement, ReactNode } from 'react';
import { ActivityIndicator, FlatList, StyleSheet, View } from 'react-native';
import { Divider } from 'react-native-paper';
import { colours, radius, space } from '@/constants/theme';
import { Button } from './Button';
import { Stack } from './Layout';
import { NotLoaded } from './Loaded';
import type { RemoteList } from './remote';
import { usePullToRefresh } from './ScrollBody';

interface Props<Item> {
  list: RemoteList<Item>;
  keyOf: (item: Item) => string;
  renderItem: (item: Item, index: number) => ReactNode;
  empty: ReactElement | null;
  header?: ReactNode;
  footer?: ReactNode;
  /** `rows` joins the items into one card, and `grid` sets them in two columns. */
  layout?: 'cards' | 'rows' | 'grid';
  /** What else a pull refreshes. */
  onRefresh?: () => Promise<unknown>;
}

/** A virtualised list with its loading, error and empty states, paging and pull to refresh. */
export function PagedList<Item>(props: Props<Item>) {
  const { list, keyOf, renderItem, empty, header, footer, layout = 'cards', onRefresh } = props;
  const lastIndex = (list.data?.length ?? 0) - 1;
  const isRows = layout === 'rows';
  const more = list.error ? (
    <Button label="Load more" variant="text" onPress={() => list.loadMore?.()} />
  ) : (
    <ActivityIndicator aria-label="Loading more" color={colours.primary} />
  );
  return (
    <FlatList
      data={list.data}
      keyExtractor={keyOf}
      {...(layout === 'grid' && { numColumns: 2, columnWrapperStyle: styles.gridRow })}
      renderItem={({ item, index }) => (
        <View
          style={[
            styles[layout],
            isRows && index === 0 && styles.first,
            isRows && index === lastIndex && styles.last,
          ]}
        >
          {isRows && index > 0 && <Divider />}
          {renderItem(item, index)}
        </View>
      )}
      ListHeaderComponent={
        header ? (
          <Stack gap="lg" style={styles.cards}>
            {header}
          </Stack>
        ) : null
      }
      ListEmptyComponent={list.data ? empty : <NotLoaded remote={list} />}
      ListFooterComponent={<Stack gap="lg">{list.hasMore ? more : footer}</Stack>}
      onEndReached={list.loadMore}
      onEndReachedThreshold={1}
      windowSize={9}
      keyboardShouldPersistTaps="handled"
      refreshControl={usePullToRefresh(() => Promise.all([list.refresh(), onRefresh?.()]))}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { padding: space.lg, paddingBottom: space.xl },
  cards: { marginBottom: space.md },
  rows: { paddingHorizontal: space.lg, backgroundColor: colours.card },
  first: { borderTopLeftRadius: radius.card, borderTopRightRadius: radius.card },
  last: {
    borderBottomLeftRadius: radius.card,
    borderBottomRightRadius: radius.card,
    marginBottom: space.md,
  },
  gridRow: { marginHorizontal: -space.md / 2 },
  grid: { width: '50%', paddingHorizontal: space.md / 2, marginBottom: space.md },
});
