import {FlashList} from '@shopify/flash-list';
import {groupBy} from 'es-toolkit/array';
import {useMemo, useState, type ReactElement, type ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {CANDIDATE_GROUPS, type CandidateGroup} from '../../../importing/found';
import type {CheckedCandidate} from '../../../importing/review';
import type {Batch} from '../../../state/readInput';
import {space} from '../../../theme/metrics';
import {ChoiceChips} from '../../../ui/ChoiceChips';
import {useFormat} from '../../../ui/useFormat';
import {useAddConcert} from '../../diary/useAddConcert';
import type {Decisions} from '../useDecisions';
import {CandidateCard} from './CandidateCard';
import {GROUP_LABELS, GroupHeading} from './GroupHeading';
import {ReviewSummary} from './ReviewSummary';

type Row = CandidateGroup | CheckedCandidate;

export function ReviewList({
  batch,
  finishedKeys,
  decisions,
}: {
  batch: Batch;
  finishedKeys: string[];
  decisions: Decisions;
}): ReactNode {
  const format = useFormat();
  const addConcert = useAddConcert();
  const [filter, setFilter] = useState<CandidateGroup | null>(null);
  const members = useMemo(
    () => groupBy(batch.candidates, candidate => candidate.group),
    [batch],
  );
  const groups = useMemo(
    () => CANDIDATE_GROUPS.filter(group => group in members),
    [members],
  );
  const rows = useMemo(
    () =>
      (filter ? [filter] : groups).flatMap((group): Row[] => [
        group,
        ...members[group],
      ]),
    [filter, groups, members],
  );

  const renderRow = ({item}: {item: Row}): ReactElement =>
    typeof item === 'string' ? (
      <GroupHeading
        group={item}
        candidates={members[item]}
        decisions={decisions}
      />
    ) : (
      <View style={styles.card}>
        <CandidateCard
          candidate={item}
          isFinished={finishedKeys.includes(item.key)}
          decision={decisions.on(item)}
          onDecide={decision => decisions.decide([item], decision)}
          onFinish={() =>
            addConcert(
              {...item.show, source: batch.source},
              {finishedKeys: [...finishedKeys, item.key]},
            )
          }
        />
      </View>
    );

  return (
    <>
      {groups.length > 1 && (
        <View style={styles.filters}>
          <ChoiceChips
            scrolls
            label="Show only"
            choices={[
              {value: null, label: 'All'},
              ...groups.map(value => ({
                value,
                label: `${GROUP_LABELS[value]} · ${format.number(members[value].length)}`,
              })),
            ]}
            value={filter}
            onChange={setFilter}
          />
        </View>
      )}
      <FlashList
        key={filter}
        data={rows}
        ListHeaderComponent={filter ? null : <ReviewSummary batch={batch} />}
        ListHeaderComponentStyle={styles.summary}
        renderItem={renderRow}
        keyExtractor={row => (typeof row === 'string' ? row : row.key)}
        getItemType={row => typeof row}
        contentContainerStyle={styles.list}
      />
    </>
  );
}

const styles = StyleSheet.create({
  filters: {paddingHorizontal: space.gutter},
  summary: {gap: space.xs, paddingTop: space.sm},
  list: {paddingHorizontal: space.gutter, paddingBottom: space.group},
  card: {paddingBottom: space.md},
});
