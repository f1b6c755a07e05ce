import {compact, uniq} from 'es-toolkit/array';
import type {ReactNode} from 'react';
import {yearOf} from '../../../domain/dates';
import type {OpenBackup} from '../../../state/backup/OpenBackup';
import {ListRow} from '../../../ui/ListRow';
import {Notice} from '../../../ui/Notice';
import {StatTiles} from '../../../ui/StatTile';
import {useFormat} from '../../../ui/useFormat';
import {RowGroup} from '../components/RowGroup';
import {StatusCard} from '../components/StatusCard';
import {useMomentWords} from '../components/useMomentWords';

export function BackupContents({backup}: {backup: OpenBackup}): ReactNode {
  const {count, number} = useFormat();
  const momentWords = useMomentWords();
  const {preview, missingPhotoCount} = backup;
  const {added, updated, unchanged} = preview.shows;
  const years = uniq(
    compact([preview.firstDate, preview.lastDate]).map(yearOf),
  ).join('–');
  return (
    <>
      <StatusCard
        icon="archive-outline"
        tone="accent"
        title={years ? `Shows, ${years}` : 'A backup with no shows'}
        detail={`Saved ${momentWords(preview.exportedAt)}`}
      />
      <RowGroup title="What will change">
        <ListRow
          icon="plus"
          title={`${count(added, 'show')} to add`}
          subtitle="No show leaves your diary"
        />
        {updated > 0 && (
          <ListRow
            icon="call-merge"
            title={`${count(updated, 'show')} to merge`}
            subtitle="The later edit wins. If notes or setlists differ, you keep both"
          />
        )}
        {unchanged > 0 && (
          <ListRow
            icon="check"
            title={`${count(unchanged, 'show')} already here`}
          />
        )}
      </RowGroup>
      {missingPhotoCount > 0 && (
        <Notice
          tone="accent"
          message={`This file comes without ${count(missingPhotoCount, 'photo')}. A full backup or cloud sync can fill the gaps later.`}
        />
      )}
      <StatTiles
        tiles={[
          {label: 'Shows', value: number(added + updated + unchanged)},
          {
            label: 'Photos',
            value: number(preview.photoCount - missingPhotoCount),
          },
          preview.festivalCount > 0 && {
            label: 'Festivals',
            value: number(preview.festivalCount),
          },
          preview.goalCount > 0 && {
            label: 'Goals',
            value: number(preview.goalCount),
          },
        ]}
      />
    </>
  );
}
