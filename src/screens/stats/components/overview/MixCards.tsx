import type {ReactNode} from 'react';
import {FAMILIARITIES, FAMILIARITY_LABELS} from '../../../../domain/concert';
import {TIER_LABELS, VENUE_TIERS} from '../../../../domain/venue';
import {RATINGS, type Totals} from '../../../../storage/stats/readTotals';
import {TIER_COLORS} from '../../../../theme/colors';
import {useColors} from '../../../../theme/useTheme';
import {useFormat} from '../../../../ui/useFormat';
import type {Topic} from '../../routes';
import {MixCard} from './MixCard';

export function MixCards({
  totals,
  topic,
}: {
  totals: Totals;
  topic: Topic;
}): ReactNode {
  const format = useFormat();
  const {gold} = useColors();
  return (
    <>
      <MixCard
        title="How you rated them"
        topic={topic}
        parts={RATINGS.map(rating => ({
          label: format.count(rating, 'star'),
          shows: totals.byRating[rating],
          scope: {rating},
          color: gold,
        }))}
      />
      <MixCard
        title="How well you knew them"
        topic={topic}
        parts={FAMILIARITIES.map(familiarity => ({
          label: FAMILIARITY_LABELS[familiarity],
          shows: totals.byFamiliarity[familiarity],
          scope: {familiarity},
        }))}
      />
      <MixCard
        title="Size of the room"
        footnote="A venue counts as a club until you edit its size."
        topic={topic}
        parts={VENUE_TIERS.map(tier => ({
          label: TIER_LABELS[tier],
          shows: totals.byTier[tier],
          scope: {tier},
          color: TIER_COLORS[tier],
        }))}
      />
    </>
  );
}
