import type {ReactNode} from 'react';
import type {ScreenProps} from '../../navigation/routes';
import {useGetProfileQuery} from '../../state/statsApi';
import {ProfilePage} from './components/profile/ProfilePage';

export function SongScreen({route}: ScreenProps<'Song'>): ReactNode {
  const query = useGetProfileQuery({kind: 'song', id: route.params.id});
  return <ProfilePage query={query} overline="Song" />;
}
