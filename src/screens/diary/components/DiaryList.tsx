import {FlashList, type FlashListRef} from '@shopify/flash-list';
import {xor} from 'es-toolkit/array';
import {
  useCallback,
  useEffect,
  useMemo,
  useRef,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import {StyleSheet, View} from 'react-native';
import {useGetEarnedBadgesQuery} from '../../../state/diaryApi';
import type {DiaryPage} from '../../../storage/concerts/readDiaryPage';
import {space} from '../../../theme/metrics';
import {LabelledDivider} from '../../../ui/LabelledDivider';
import {useFormat} from '../../../ui/useFormat';
import {ConcertCard} from './ConcertCard';
import {diaryRows, type DiaryRow, type ShowRow} from './diaryRows';
import {FoldedFestival} from './FoldedFestival';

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
  const [unfolded, setUnfolded] = useState<string[]>([]);
  const rows = useMemo(
    () => diaryRows(pages, format, unfolded),
    [pages, format, unfolded],
  );

  useEffect(() => {
    list.current?.scrollToTop();
  }, [filterKey]);

  const renderRow = useCallback(({item}: {item: DiaryRow}): ReactElement => {
    switch (item.type) {
      case 'divider':
        return <LabelledDivider label={item.label} />;
      case 'festival':
        return (
          <View style={styles.card}>
            <FoldedFestival
              festival={item.festival}
              sets={item.sets}
              isUnfolded={item.isUnfolded}
              onToggle={() => setUnfolded(ids => xor(ids, [item.festival.id]))}
            />
          </View>
        );
      default:
        return <BadgedCard row={item} />;
    }
  }, []);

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

/** Every card of a page asks with the same ids, so the page costs one query. */
function BadgedCard({row}: {row: ShowRow}): ReactNode {
  const {type, concert, pastIds} = row;
  const {data: badges} = useGetEarnedBadgesQuery(pastIds);
  return (
    <View style={[styles.card, type === 'set' && styles.set]}>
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
  set: {paddingLeft: space.card},
});
