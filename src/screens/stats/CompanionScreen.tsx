import type {ReactNode} from 'react';
import type {ScreenProps} from '../../navigation/routes';
import {ProfilePage} from './components/profile/ProfilePage';

export function CompanionScreen({route}: ScreenProps<'Companion'>): ReactNode {
  return (
    <ProfilePage kind="companion" id={route.params.id} overline="Your crew" />
  );
}
