import {useNavigation} from '@react-navigation/native';
import {useMemo, type ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import {
  ranked,
  type BattleEntry,
  type Contender,
  type Ratings,
} from '../../../../domain/plans/battle';
import type {BattlePool} from '../../../../domain/records';
import {joinKnown} from '../../../../domain/words';
import {AppText} from '../../../../ui/AppText';
import {CardList} from '../../../../ui/CardList';
import {ItemCard} from '../../../../ui/ItemCard';
import {Thumbnail} from '../../../../ui/Thumbnail';
import {useFormat} from '../../../../ui/useFormat';

interface Props {
  pool: BattlePool;
  contenders: Contender[];
  ratings: Ratings;
}

const PODIUM = 3;

export function Ranking({pool, contenders, ratings}: Props): ReactNode {
  const navigation = useNavigation();
  const format = useFormat();
  const entries = useMemo(
    () => ranked(pool, contenders, ratings),
    [pool, contenders, ratings],
  );

  const renderEntry = (
    {refId, title, detail, date, photoId, elo, matches}: BattleEntry,
    index: number,
  ): ReactNode => (
    <ItemCard
      title={title}
      lines={[
        joinKnown([detail, date && format.date(date)]),
        `${elo} points · ${format.count(matches, 'battle')}`,
      ]}
      picture={
        <>
          <AppText
            variant="barTitle"
            tone={index < PODIUM && matches > 0 ? 'gold' : 'secondary'}
            style={styles.place}>
            {index + 1}
          </AppText>
          <Thumbnail name={title} photoId={photoId} size={52} />
        </>
      }
      onPress={
        pool === 'bestShows'
          ? () => navigation.navigate('Concert', {concertId: refId})
          : undefined
      }
    />
  );
  return (
    <CardList
      items={entries}
      keyOf={entry => entry.id}
      renderItem={renderEntry}
    />
  );
}

const styles = StyleSheet.create({place: {minWidth: 24, textAlign: 'center'}});
