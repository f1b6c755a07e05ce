import {useNavigation} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {yearOf} from '../../../../domain/dates';
import {
  BUCKET_KIND_LABELS,
  type BucketItem,
} from '../../../../domain/plans/bucket';
import {joinKnown} from '../../../../domain/words';
import {IconButton} from '../../../../ui/IconButton';
import {ItemCard, type TagProps} from '../../../../ui/ItemCard';
import {Thumbnail} from '../../../../ui/Thumbnail';
import {useFormat} from '../../../../ui/useFormat';
import {useToday} from '../../../../ui/useToday';

/** It leads to the show that ticked it, or to its ticket. */
export function BucketCard({item}: {item: BucketItem}): ReactNode {
  const navigation = useNavigation();
  const format = useFormat();
  const thisYear = Number(yearOf(useToday()));
  const {label, doneOn, ticket, targetYear} = item;

  const handleEdit = (): void => navigation.navigate('BucketItem', {item});
  const handleOpen = (): void => {
    const concertId =
      ticket?.kind === 'concert' ? ticket.id : item.doneConcertId;
    if (concertId) {
      navigation.navigate('Concert', {concertId});
    } else if (ticket) {
      navigation.navigate('Festival', {festivalId: ticket.id});
    } else {
      handleEdit();
    }
  };

  return (
    <ItemCard
      title={label}
      lines={[joinKnown([BUCKET_KIND_LABELS[item.kind], item.city])]}
      tags={[
        doneOn !== null && {
          label: `Done ${format.date(doneOn)}`,
          icon: 'check-circle',
          tone: 'success',
        },
        ticket && {
          label: `Ticket ${format.date(ticket.date)}`,
          icon: 'ticket',
          tone: 'accent',
        },
        !item.done && targetYear !== null && targetTag(targetYear, thisYear),
      ]}
      picture={<Thumbnail name={label} size={52} />}
      onPress={handleOpen}>
      <IconButton
        icon="pencil-outline"
        label={`Edit ${label}`}
        onPress={handleEdit}
      />
    </ItemCard>
  );
}

function targetTag(year: number, thisYear: number): TagProps {
  return year < thisYear
    ? {label: `Was for ${year}`, icon: 'target', tone: 'warning'}
    : {
        label: `By ${year}`,
        icon: 'target',
        tone: year === thisYear ? 'gold' : 'secondary',
      };
}
