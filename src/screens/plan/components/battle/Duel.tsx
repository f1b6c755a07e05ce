import {useMemo, useState, type ReactNode} from 'react';
import {ScrollView, StyleSheet, View} from 'react-native';
import type {Contender, Match, Ratings} from '../../../../domain/plans/battle';
import {nextPair, type Pair} from '../../../../domain/plans/pairing';
import type {BattlePool} from '../../../../domain/records';
import {
  useRecordMatchMutation,
  useUndoMatchMutation,
} from '../../../../state/battleApi';
import {space} from '../../../../theme/metrics';
import {AppText} from '../../../../ui/AppText';
import {Button} from '../../../../ui/Button';
import {Notice} from '../../../../ui/Notice';
import {PinnedBar} from '../../../../ui/PinnedBar';
import {POOLS} from './pools';
import {SwipePair} from './SwipePair';

interface Props {
  pool: BattlePool;
  contenders: Contender[];
  ratings: Ratings;
  lastMatch: Match | undefined;
  isRefreshing: boolean;
}

export function Duel({
  pool,
  contenders,
  ratings,
  lastMatch,
  isRefreshing,
}: Props): ReactNode {
  const [recordMatch, recording] = useRecordMatchMutation();
  const [undoMatch, undoing] = useUndoMatchMutation();
  const [skipped, setSkipped] = useState<Pair[]>([]);
  const [undone, setUndone] = useState<Pair | null>(null);
  // Until the next pair is up, a second tap would count the same battle twice.
  const isBusy = recording.isLoading || undoing.isLoading || isRefreshing;

  const [left, right] = useMemo(() => {
    const ids = contenders.map(contender => contender.refId);
    const recent = lastMatch ? [pairIn(lastMatch), ...skipped] : skipped;
    const pair = undone?.every(id => ids.includes(id))
      ? undone
      : nextPair(ids, ratings, recent);
    return contenders.filter(contender => pair?.includes(contender.refId));
  }, [contenders, ratings, lastMatch, skipped, undone]);
  if (!left || !right) {
    return null;
  }

  const handleChoose = async (
    winner: Contender,
    loser: Contender,
  ): Promise<void> => {
    if (
      !isBusy &&
      !(await recordMatch({pool, winnerId: winner.refId, loserId: loser.refId}))
        .error
    ) {
      setSkipped([]);
      setUndone(null);
    }
  };
  const handleSkip = (): void => {
    setSkipped([...skipped, [left.refId, right.refId]]);
    setUndone(null);
  };
  const handleUndo = async (): Promise<void> => {
    if (lastMatch && !isBusy && !(await undoMatch(pool)).error) {
      setUndone(pairIn(lastMatch));
    }
  };

  return (
    <>
      <ScrollView
        alwaysBounceVertical={false}
        contentContainerStyle={styles.arena}>
        <AppText role="heading" variant="barTitle" style={styles.centred}>
          {POOLS[pool].question}
        </AppText>
        <SwipePair
          left={left}
          right={right}
          ratings={ratings}
          onChoose={handleChoose}
        />
        <AppText variant="caption" tone="secondary" style={styles.centred}>
          Swipe towards your pick, or tap it
        </AppText>
      </ScrollView>
      <PinnedBar hasEdge>
        <Notice message={(recording.error ?? undoing.error)?.message} />
        <View style={styles.buttons}>
          <View style={styles.half}>
            <Button
              kind="secondary"
              icon="undo"
              label="Undo"
              disabled={!lastMatch}
              onPress={handleUndo}
            />
          </View>
          <View style={styles.half}>
            <Button
              kind="secondary"
              icon="skip-next"
              label="Skip"
              disabled={contenders.length === 2}
              onPress={handleSkip}
            />
          </View>
        </View>
      </PinnedBar>
    </>
  );
}

function pairIn({winnerId, loserId}: Match): Pair {
  return [winnerId, loserId];
}

const styles = StyleSheet.create({
  arena: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: space.card,
    paddingHorizontal: space.gutter,
    paddingTop: space.xs,
    paddingBottom: space.sm,
  },
  centred: {textAlign: 'center'},
  buttons: {flexDirection: 'row', gap: space.sm},
  half: {flex: 1},
});
