import {useNavigation} from '@react-navigation/native';
import {sortBy, uniq} from 'es-toolkit/array';
import type {ReactNode} from 'react';
import type {ConcertSummary} from '../../../domain/concert';
import type {DiaryFestival} from '../../../storage/concerts/readDiaryPage';
import {Button} from '../../../ui/Button';
import {Icon} from '../../../ui/Icon';
import {ItemCard} from '../../../ui/ItemCard';
import {Thumbnail} from '../../../ui/Thumbnail';
import {useFormat} from '../../../ui/useFormat';

interface Props {
  festival: DiaryFestival;
  sets: ConcertSummary[];
  isUnfolded: boolean;
  onToggle(): void;
}

const NAMED_ACTS = 3;

/** One card for all of a festival's sets. */
export function FoldedFestival({
  festival,
  sets,
  isUnfolded,
  onToggle,
}: Props): ReactNode {
  const navigation = useNavigation();
  const format = useFormat();
  const bestFirst = sortBy(sets, [set => -(set.rating ?? 0)]);
  const highlights = uniq(bestFirst.map(set => set.artist)).slice(
    0,
    NAMED_ACTS,
  );
  // The divider above it names the month and the year.
  const days = uniq([festival.startDate, festival.endDate]);
  return (
    <>
      <ItemCard
        title={festival.name}
        lines={[days.map(format.dayInMonth).join(' – '), highlights.join(', ')]}
        tags={[
          {
            label: format.count(sets.length, 'set'),
            icon: 'tent',
            tone: 'success',
          },
        ]}
        picture={
          <Thumbnail
            name={festival.name}
            photoId={bestFirst.find(set => set.coverPhotoId)?.coverPhotoId}
          />
        }
        trailing={
          <Icon
            name={isUnfolded ? 'chevron-up' : 'chevron-down'}
            tone="secondary"
          />
        }
        isExpanded={isUnfolded}
        onPress={onToggle}
      />
      {isUnfolded && (
        <Button
          kind="plain"
          icon="timetable"
          label="Open in the planner"
          onPress={() =>
            navigation.navigate('Festival', {festivalId: festival.id})
          }
        />
      )}
    </>
  );
}
