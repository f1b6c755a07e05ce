import {useNavigation} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {periodLabel} from '../../../../domain/period';
import type {SubjectKind} from '../../../../domain/scope';
import type {Overview} from '../../../../storage/stats/readOverview';
import {StatTiles, type StatTileProps} from '../../../../ui/StatTile';
import {useFormat} from '../../../../ui/useFormat';
import {countChange, ratingChange, spendChange} from '../../figureWords';
import type {Topic} from '../../routes';
import {useMainTiles} from '../useMainTiles';

type Count = 'shows' | 'artists' | 'songs' | 'venues' | 'cities';

export function OverviewTiles({
  overview,
  topic,
}: {
  overview: Overview;
  topic: Topic;
}): ReactNode {
  const navigation = useNavigation();
  const format = useFormat();
  const main = useMainTiles(overview, topic);
  const {totals, spend, before} = overview;
  const earlier = before ? periodLabel(before.period, format) : '';

  const changeIn = (count: Count): string =>
    before
      ? countChange(totals[count], before.totals[count], earlier, format)
      : '';
  const listTile = (
    label: string,
    count: Count,
    kind: SubjectKind,
  ): StatTileProps => ({
    label,
    value: format.number(totals[count]),
    change: changeIn(count),
    onPress: () => navigation.navigate('Library', {kind, topic}),
  });

  return (
    <>
      <StatTiles tiles={[{...main.shows, change: changeIn('shows')}]} />
      <StatTiles
        tiles={[
          {
            ...main.spent,
            change: before
              ? spendChange(spend, before.spend, earlier, format)
              : '',
          },
          {
            ...main.rating,
            change: ratingChange(
              totals.averageRating,
              before?.totals.averageRating ?? null,
              earlier,
              format,
            ),
          },
          listTile('Artists', 'artists', 'artist'),
          {
            ...listTile('Songs heard', 'songs', 'song'),
            detail: totals.songs > 0 ? 'counting repeats' : 'No setlists yet',
          },
          listTile('Venues', 'venues', 'venue'),
          listTile('Cities', 'cities', 'city'),
        ]}
      />
    </>
  );
}
