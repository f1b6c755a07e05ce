import type {ReactNode} from 'react';
import type {Concert} from '../../../domain/concert';
import {useGetOtherVersionsQuery} from '../../../state/syncApi';
import {VersionCard} from './VersionCard';

/** The notes and setlists that lost a merge, each waiting for the user's choice. */
export function OtherVersions({concert}: {concert: Concert}): ReactNode {
  const {currentData: versions = []} = useGetOtherVersionsQuery(concert.id);
  return versions.map(version => (
    <VersionCard key={version.id} concert={concert} version={version} />
  ));
}
