import type {ReactNode} from 'react';
import type {Concert} from '../../../domain/concert';
import {statusLabel} from '../../../domain/status';
import {Tag} from '../../../ui/Tag';
import {useToday} from '../../../ui/useToday';

/** A countdown, or "Cancelled". Attended is the usual case, so it gets no tag. */
export function StatusTag({
  concert,
}: {
  concert: Pick<Concert, 'date' | 'status'>;
}): ReactNode {
  const today = useToday();
  if (concert.status === 'attended') {
    return null;
  }
  return (
    <Tag
      label={statusLabel(today, concert)}
      tone={concert.status === 'upcoming' ? 'accent' : 'warning'}
    />
  );
}
