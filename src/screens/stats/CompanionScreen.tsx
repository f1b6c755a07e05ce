import type {ReactNode} from 'react';
import type {ScreenProps} from '../../navigation/routes';
import {useGetProfileQuery} from '../../state/statsApi';
import {ProfilePage} from './components/profile/ProfilePage';

export function CompanionScreen({route}: ScreenProps<'Companion'>): ReactNode {
  const query = useGetProfileQuery({kind: 'companion', id: route.params.id});
  return <ProfilePage query={query} overline="Your crew" />;
}
