import type {ReactNode} from 'react';
import {countJoinedRows} from '../../../importing/review';
import type {Batch} from '../../../state/readInput';
import {AppText} from '../../../ui/AppText';
import {useFormat} from '../../../ui/useFormat';

/** Says how much was read, and why the groups under it can add up to less. */
export function ReviewSummary({
  batch: {name, candidates},
}: {
  batch: Batch;
}): ReactNode {
  const format = useFormat();
  const joinedCount = countJoinedRows(candidates);
  const listed = format.number(candidates.length);

  return (
    <>
      <AppText variant="secondary" tone="secondary">
        {candidates[0]?.rows
          ? `${format.count(candidates.length + joinedCount, 'row')} from ${name}`
          : `${name}: ${listed} found`}
        , not saved yet
      </AppText>
      {joinedCount > 0 && (
        <AppText variant="secondary" tone="secondary">
          {format.count(joinedCount, 'row')} joined a show with the same date
          and venue, which leaves {listed} below.
        </AppText>
      )}
    </>
  );
}
