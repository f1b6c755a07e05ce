import {useState, type ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import type {Scope, SubjectKind} from '../../../domain/scope';
import {joinKnown} from '../../../domain/words';
import {
  useGetRankingSizeQuery,
  useGetStatsRankingInfiniteQuery,
} from '../../../state/statsApi';
import {
  RANKING_ORDERS,
  type RankingOrder,
} from '../../../storage/stats/readRanking';
import {AppText} from '../../../ui/AppText';
import {Chip} from '../../../ui/Chip';
import {Controls} from '../../../ui/Controls';
import {EmptyState} from '../../../ui/EmptyState';
import {SearchBox} from '../../../ui/form/SearchBox';
import type {IconName} from '../../../ui/Icon';
import {MenuSheet} from '../../../ui/MenuSheet';
import {PagedList} from '../../../ui/PagedList';
import {useFormat} from '../../../ui/useFormat';
import {useSheet} from '../../../ui/useSheet';
import {SUBJECTS} from '../subjects';
import {useFreeCut} from '../useFreeCut';
import {useOpenSubject} from '../useOpenSubject';
import {NameRow} from './NameRow';

const ORDERS: Record<RankingOrder, {title: string; icon: IconName}> = {
  most: {title: 'Most often', icon: 'trophy-outline'},
  name: {title: 'A to Z', icon: 'sort-alphabetical-ascending'},
  latest: {title: 'Latest time', icon: 'clock-outline'},
  earliest: {title: 'First time', icon: 'history'},
};

export function LibraryList({
  kind,
  scope,
}: {
  kind: SubjectKind;
  scope: Scope;
}): ReactNode {
  const format = useFormat();
  const openSubject = useOpenSubject(kind, scope);
  const cut = useFreeCut(kind);
  const orderSheet = useSheet();
  const [search, setSearch] = useState('');
  const [order, setOrder] = useState<RankingOrder>('most');

  // A search or another order would reach past the free tier's top five.
  const filter = {kind, scope, search: cut ? '' : search.trim()};
  const ranking = useGetStatsRankingInfiniteQuery({
    ...filter,
    order: cut ? 'most' : order,
  });
  const {data: size} = useGetRankingSizeQuery({kind, scope});
  const {one, many, unit, icon, hint} = SUBJECTS[kind];

  return (
    <>
      <Controls>
        {!cut && (
          <SearchBox
            label={`Search ${many}`}
            value={search}
            onChange={setSearch}
          />
        )}
        <View style={styles.line}>
          <AppText variant="overline" tone="secondary">
            {filter.search !== '' && 'Searching '}
            {size !== undefined && format.count(size, one, many)}
          </AppText>
          {!cut && (
            <Chip
              label={ORDERS[order].title}
              aria-label={`Sort: ${ORDERS[order].title}`}
              trailingIcon="chevron-down"
              onPress={orderSheet.open}
            />
          )}
        </View>
      </Controls>
      <PagedList
        key={`${order} ${filter.search}`}
        query={ranking}
        cut={cut}
        keyOf={row => row.id}
        renderRow={row => (
          <NameRow
            name={row.name}
            detail={joinKnown([row.detail, row.date && format.date(row.date)])}
            figure={format.count(row.count, unit)}
            onPress={() => openSubject(row)}
          />
        )}
        whenEmpty={
          filter.search ? (
            <EmptyState
              picture="magnify"
              title={`No ${many} found`}
              message="Try fewer letters."
            />
          ) : (
            <EmptyState
              picture={icon}
              title={`No ${many} yet`}
              message={hint}
            />
          )
        }
      />
      <MenuSheet
        sheet={orderSheet}
        title="Sort by"
        items={RANKING_ORDERS.map(value => ({
          ...ORDERS[value],
          onPress: () => setOrder(value),
        }))}
      />
    </>
  );
}

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    alignContent: 'center',
    minHeight: 32,
  },
});
