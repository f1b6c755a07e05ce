import type {ReactNode} from 'react';
import type {ScreenProps} from '../../navigation/routes';
import {ProfilePage} from './components/profile/ProfilePage';

export function SongScreen({route}: ScreenProps<'Song'>): ReactNode {
  return <ProfilePage kind="song" id={route.params.id} overline="Song" />;
}
