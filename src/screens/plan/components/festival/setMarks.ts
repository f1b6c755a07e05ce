import type {FestivalSet} from '../../../../domain/plans/festival';
import type {Clashes} from '../../../../domain/plans/myPlan';
import type {TagProps} from '../../../../ui/ItemCard';

type Mark = Required<TagProps>;

const SEEN: Mark = {label: 'Seen', icon: 'check-circle', tone: 'success'};
const PLANNED: Mark = {label: 'Planned', icon: 'star', tone: 'accent'};

export function warningOf(set: FestivalSet, clashes: Clashes): Mark | null {
  const worst = set.concertId ? undefined : clashes.get(set.id)?.[0];
  const label = set.dropped
    ? 'No longer listed'
    : worst && `${worst.minutes} min clash`;
  return label ? {label, icon: 'alert', tone: 'warning'} : null;
}

/** The one thing most worth saying about a set. */
export function markOf(set: FestivalSet, clashes: Clashes): Mark | null {
  if (set.concertId) {
    return SEEN;
  }
  return warningOf(set, clashes) ?? (set.planned ? PLANNED : null);
}
