import { useMemo, type ReactElement, type ReactNode } from "react";
import { FlatList, StyleSheet, View } from "react-native";
import type { Page } from "../data/paging";
import { Column } from "./layout";
import { useScreenInsets } from "./Screen";
import {
  EmptyState,
  LoadingState,
  QueryPlaceholder,
  shownData,
  type EmptyStateProps,
  type QueryLike,
} from "./states";
import { IsOnCardContext } from "./surface";
import { CARD_RADIUS, SCREEN_PADDING, useTheme } from "./theme";
import { useRefreshControl } from "./useRefreshControl";

type ListProps<Item> = {
  query: QueryLike<readonly Item[]>;
  keyOf(item: Item): string;
  renderItem(item: Item, index: number): ReactElement;
  empty: EmptyStateProps;
  header?: ReactNode;
  footer?: ReactElement | null;
  /** "rows" join into one card; "cards" draw their own and stand apart. */
  look?: "rows" | "cards";
  /** Refetches the query unless given. */
  onRefresh?(): Promise<unknown>;
  onEndReached?(): void;
};

/** A virtualised list with all its states. It goes in a `Screen` with `layout="fixed"`. */
export function List<Item>({
  query,
  keyOf,
  renderItem,
  empty,
  header,
  footer,
  look = "rows",
  onRefresh,
  onEndReached,
}: ListProps<Item>) {
  const { colours } = useTheme();
  const refreshControl = useRefreshControl(onRefresh ?? query.refetch);
  const items = shownData(query);

  function renderRow({ item, index }: { item: Item; index: number }) {
    if (look === "cards") return <View style={styles.apart}>{renderItem(item, index)}</View>;
    return (
      <View
        style={[
          { backgroundColor: colours.card },
          index === 0 && styles.first,
          index + 1 === items?.length && styles.last,
        ]}
      >
        <IsOnCardContext value>{renderItem(item, index)}</IsOnCardContext>
      </View>
    );
  }

  return (
    <FlatList
      data={items}
      keyExtractor={keyOf}
      renderItem={renderRow}
      ListHeaderComponent={header ? <Column style={styles.apart}>{header}</Column> : null}
      ListEmptyComponent={items ? <EmptyState {...empty} /> : <QueryPlaceholder query={query} />}
      ListFooterComponent={footer}
      refreshControl={refreshControl}
      onEndReached={onEndReached}
      onEndReachedThreshold={1}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.content, { paddingBottom: 32 + useScreenInsets().bottom }]}
    />
  );
}

type PagedQuery<Item> = QueryLike<{ pages: Page<Item>[] }> & {
  hasNextPage: boolean;
  isFetching: boolean;
  isFetchingNextPage: boolean;
  fetchNextPage(): Promise<unknown>;
};

/** A `List` over an infinite query, which fetches pages ahead. */
export function PagedList<Item>({
  query,
  ...props
}: Omit<ListProps<Item>, "query" | "footer" | "onEndReached"> & { query: PagedQuery<Item> }) {
  const { error, isPaused, refetch } = query;
  const data = useMemo(() => query.data?.pages.flatMap((page) => page.items), [query.data]);
  return (
    <List
      {...props}
      query={{ data, error, isPaused, refetch }}
      footer={query.isFetchingNextPage ? <LoadingState /> : null}
      onEndReached={() => query.hasNextPage && !query.isFetching && query.fetchNextPage()}
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingHorizontal: SCREEN_PADDING, paddingTop: 4 },
  apart: { marginBottom: 12 },
  first: {
    borderTopLeftRadius: CARD_RADIUS,
    borderTopRightRadius: CARD_RADIUS,
    overflow: "hidden",
  },
  last: {
    borderBottomLeftRadius: CARD_RADIUS,
    borderBottomRightRadius: CARD_RADIUS,
    overflow: "hidden",
  },
});
