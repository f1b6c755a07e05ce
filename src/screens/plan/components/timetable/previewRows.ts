import type {Formatter} from '../../../../domain/format';
import type {SetDraft} from '../../../../domain/plans/festival';
import type {Revision} from '../../../../domain/plans/revision';
import type {Problem} from '../../../../importing/timetable/Reading';

export type PreviewRow = {group: string} & (
  {problem: Problem} | {set: SetDraft; was?: SetDraft}
);

/** What needs the user's eye comes first. */
export function previewRows(
  revision: Revision,
  problems: Problem[],
  format: Formatter,
): PreviewRow[] {
  const grouped = <Row>(
    label: string,
    rows: Row[],
  ): (Row & {group: string})[] => {
    const group = `${label} · ${format.number(rows.length)}`;
    return rows.map(row => ({...row, group}));
  };
  return [
    ...grouped(
      'Lines left out',
      problems.map(problem => ({problem})),
    ),
    ...grouped(
      'Planned, but gone',
      revision.dropped.map(set => ({set})),
    ),
    ...grouped(
      'Removed',
      revision.removed.map(set => ({set})),
    ),
    ...grouped(
      'Moved',
      revision.moved.map(({set, to}) => ({set: to, was: set})),
    ),
    ...grouped(
      'New',
      revision.added.map(set => ({set})),
    ),
  ];
}
