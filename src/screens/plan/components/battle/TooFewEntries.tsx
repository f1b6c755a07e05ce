import {useNavigation} from '@react-navigation/native';
import type {ReactNode} from 'react';
import type {BattlePool} from '../../../../domain/records';
import {Button} from '../../../../ui/Button';
import {EmptyState} from '../../../../ui/EmptyState';
import {useAddConcert} from '../../../diary/useAddConcert';
import {POOLS} from './pools';

export function TooFewEntries({
  pool,
  count,
}: {
  pool: BattlePool;
  count: number;
}): ReactNode {
  const navigation = useNavigation();
  const addConcert = useAddConcert();
  const adders: Record<BattlePool, () => void> = {
    bestShows: addConcert,
    bucket: () => navigation.navigate('BucketItem', {}),
    songsToHear: () => navigation.navigate('SongWishes'),
  };
  return (
    <EmptyState
      picture="sword-cross"
      title={count === 1 ? 'Add one more' : 'It takes two'}
      message={POOLS[pool].need}>
      <Button icon="plus" label={POOLS[pool].addLabel} onPress={adders[pool]} />
    </EmptyState>
  );
}
