import {FlashList, type FlashListRef} from '@shopify/flash-list';
import {
  useEffect,
  useMemo,
  useRef,
  type ReactElement,
  type ReactNode,
} from 'react';
import {StyleSheet, View} from 'react-native';
import type {ConcertSummary} from '../../../domain/concert';
import {useGetEarnedBadgesQuery} from '../../../state/diaryApi';
import type {DiaryPage} from '../../../storage/concerts/readDiaryPage';
import {space} from '../../../theme/metrics';
import {LabelledDivider} from '../../../ui/LabelledDivider';
import {useFormat} from '../../../ui/useFormat';
import {ConcertCard} from './ConcertCard';
import {diaryRows, type DiaryRow} from './diaryRows';

interface Props {
  pages: DiaryPage[];
  /** The list returns to its top when this changes. */
  filterKey: string;
  header: ReactElement | null;
  whenEmpty: ReactNode;
  onEndReached(): void;
}

export function DiaryList({
  pages,
  filterKey,
  header,
  whenEmpty,
  onEndReached,
}: Props): ReactNode {
  const format = useFormat();
  const list = useRef<FlashListRef<DiaryRow>>(null);
  const rows = useMemo(() => diaryRows(pages, format), [pages, format]);

  useEffect(() => {
    list.current?.scrollToTop();
  }, [filterKey]);

  if (rows.length === 0) {
    return whenEmpty;
  }
  return (
    <FlashList
      ref={list}
      data={rows}
      ListHeaderComponent={header}
      renderItem={renderRow}
      keyExtractor={row => row.key}
      getItemType={row => row.type}
      onEndReached={onEndReached}
      onEndReachedThreshold={1.5}
      // Left on, it would keep a newly logged show hidden above the first one in view.
      maintainVisibleContentPosition={{disabled: true}}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.list}
    />
  );
}

function renderRow({item}: {item: DiaryRow}): ReactElement {
  return item.type === 'divider' ? (
    <LabelledDivider label={item.label} />
  ) : (
    <BadgedCard concert={item.concert} pastIds={item.pastIds} />
  );
}

/** Every card of a page asks with the same ids, so the page costs one query. */
function BadgedCard({
  concert,
  pastIds,
}: {
  concert: ConcertSummary;
  pastIds: string[];
}): ReactNode {
  const {data: badges} = useGetEarnedBadgesQuery(pastIds);
  return (
    <View style={styles.card}>
      <ConcertCard
        isUnderItsMonth={pastIds.includes(concert.id)}
        concert={concert}
        earnedBadges={badges?.[concert.id]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  list: {paddingHorizontal: space.gutter, paddingBottom: space.group},
  card: {paddingVertical: 6},
});
