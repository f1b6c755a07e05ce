import {useNavigation} from '@react-navigation/native';
import type {PeriodFigures} from '../../../storage/stats/readOverview';
import type {StatTileProps} from '../../../ui/StatTile';
import {useFormat} from '../../../ui/useFormat';
import {ratingInWords, spendInWords, splitInWords} from '../figureWords';
import type {Topic} from '../routes';

/** The tiles that a period and a profile have in common. */
export function useMainTiles(
  {totals, spend}: Pick<PeriodFigures, 'totals' | 'spend'>,
  topic: Topic,
): Record<'shows' | 'spent' | 'rating', StatTileProps> {
  const navigation = useNavigation();
  const format = useFormat();
  return {
    shows: {
      label: 'Shows',
      value: format.number(totals.shows),
      detail: splitInWords(totals.byType, format),
      onPress: () => navigation.navigate('Shows', topic),
    },
    spent: {
      label: 'Spent',
      ...spendInWords(spend, format),
      onPress: () => navigation.navigate('Spending', topic),
    },
    rating: {
      label: 'Rating',
      ...ratingInWords(totals, format),
      onPress: () =>
        navigation.navigate('Shows', {
          title: `Rated · ${topic.title}`,
          scope: {...topic.scope, isRated: true},
        }),
    },
  };
}
