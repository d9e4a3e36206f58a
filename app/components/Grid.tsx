import { useScrollToTop } from '@react-navigation/native';
import { useRef, useState, type ReactElement } from 'react';
import { ActivityIndicator, FlatList, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { pageWidth, space } from '../constants/theme';
import type { PagedList } from '../hooks/queries/paged';
import { QueryView } from './QueryView';

const MIN_CELL_WIDTH = 190;
const GAP = space.md;

interface GridProps<Item> {
  items: Item[];
  renderItem: (item: Item) => ReactElement;
  empty: ReactElement;
  header?: ReactElement;
  /** Anything outside the items that changes how they look. */
  extraData?: unknown;
  list?: PagedList<Item>;
}

function useColumns(): { columns: number; cellWidth: number } {
  const { width, fontScale } = useWindowDimensions();
  const { left, right } = useSafeAreaInsets();
  const inner = Math.min(width - 2 * Math.max(left, right), pageWidth.wide) - 2 * space.gutter;
  const columns = Math.max(fontScale > 1.5 ? 1 : 2, Math.floor(inner / (MIN_CELL_WIDTH * fontScale)));
  return { columns, cellWidth: (inner - GAP * (columns - 1)) / columns };
}

/** Cards in two columns on a phone and more when wider. Only those near the screen are mounted. */
export function Grid<Item extends { id: string }>({
  items,
  renderItem,
  empty,
  header,
  extraData,
  list,
}: GridProps<Item>): ReactElement {
  const { columns, cellWidth } = useColumns();
  const [refreshing, setRefreshing] = useState(false);
  const scroller = useRef<FlatList<Item>>(null);
  useScrollToTop(scroller);

  async function refresh(): Promise<void> {
    setRefreshing(true);
    await list?.refetch();
    setRefreshing(false);
  }

  return (
    <FlatList
      key={columns}
      ref={scroller}
      testID="grid"
      data={items}
      extraData={extraData}
      numColumns={columns}
      keyExtractor={(item) => item.id}
      renderItem={({ item }) => <View style={{ flex: 1, maxWidth: cellWidth }}>{renderItem(item)}</View>}
      columnWrapperStyle={columns > 1 ? styles.row : undefined}
      contentContainerStyle={styles.content}
      initialNumToRender={5}
      maxToRenderPerBatch={4}
      windowSize={7}
      onEndReachedThreshold={3}
      onEndReached={() => {
        if (list?.hasNextPage) void list.fetchNextPage({ cancelRefetch: false });
      }}
      refreshing={refreshing && !list?.isPaused}
      onRefresh={list && refresh}
      ListHeaderComponent={header}
      ListEmptyComponent={empty}
      ListFooterComponent={list?.isFetchingNextPage ? <ActivityIndicator /> : null}
    />
  );
}

export function PagedGrid<Item extends { id: string }>(
  props: Omit<GridProps<Item>, 'items'> & { list: PagedList<Item> },
): ReactElement {
  return <QueryView query={props.list}>{(items) => <Grid items={items} {...props} />}</QueryView>;
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: GAP, padding: space.gutter, paddingTop: space.sm },
  row: { gap: GAP },
});
