import {FlashList} from '@shopify/flash-list';
import type {ReactElement, ReactNode} from 'react';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {space} from '../theme/metrics';
import {Loaded} from './Loaded';

/** The result of an infinite query whose pages are lists. */
export interface PagedQuery<Row> {
  data?: {pages: Row[][]};
  isError: boolean;
  isFetching: boolean;
  hasNextPage: boolean;
  refetch(): unknown;
  fetchNextPage(): unknown;
}

interface Props<Row> {
  query: PagedQuery<Row>;
  keyOf(row: Row): string;
  renderRow(row: Row, index: number, rows: Row[]): ReactElement;
  whenEmpty: ReactNode;
  header?: ReactElement;
  /** Ends the list after so many rows, with `footer` in place of any others. */
  cut?: {after: number; footer: ReactElement};
}

export function PagedList<Row>({
  query,
  keyOf,
  renderRow,
  whenEmpty,
  header,
  cut,
}: Props<Row>): ReactNode {
  const {bottom} = useSafeAreaInsets();
  const canLoadMore = !cut && query.hasNextPage && !query.isFetching;
  return (
    <Loaded query={query}>
      {({pages}) => {
        const loaded = pages.flat();
        const rows = loaded.slice(0, cut?.after);
        return rows.length === 0 ? (
          whenEmpty
        ) : (
          <FlashList
            data={rows}
            keyExtractor={keyOf}
            renderItem={({item, index}) => renderRow(item, index, rows)}
            ListHeaderComponent={header}
            ListFooterComponent={
              rows.length < loaded.length ? cut?.footer : null
            }
            onEndReached={() => canLoadMore && query.fetchNextPage()}
            onEndReachedThreshold={1.5}
            maintainVisibleContentPosition={{disabled: true}}
            keyboardDismissMode="on-drag"
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={{
              paddingHorizontal: space.gutter,
              paddingBottom: bottom + space.group,
            }}
          />
        );
      }}
    </Loaded>
  );
}
