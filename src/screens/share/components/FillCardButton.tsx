import {
  StackActions,
  useNavigation,
  type NavigationAction,
} from '@react-navigation/native';
import type {ReactNode} from 'react';
import type {CardId} from '../../../domain/sharing/catalogue';
import {Button} from '../../../ui/Button';

interface Way {
  label: string;
  action: NavigationAction;
}

const TO_DIARY: Way = {
  label: 'Open your diary',
  action: StackActions.popTo('Tabs', {screen: 'Diary'}),
};
const TO_VENUES: Way = {
  label: 'Open your venues',
  action: StackActions.push('VenueMap'),
};
const OTHER_WAYS: Partial<Record<CardId, Way>> = {
  map: TO_VENUES,
  passport: TO_VENUES,
  festival: {
    label: 'Open your plans',
    action: StackActions.popTo('Tabs', {screen: 'Plan'}),
  },
  bestShows: {
    label: 'Battle your shows',
    action: StackActions.push('Battle', {pool: 'bestShows'}),
  },
  bucketList: {
    label: 'Open your bucket list',
    action: StackActions.push('BucketList'),
  },
};

/** Leads from a card that the diary cannot fill yet to where the missing thing is added. */
export function FillCardButton({id}: {id: CardId}): ReactNode {
  const navigation = useNavigation();
  const {label, action} = OTHER_WAYS[id] ?? TO_DIARY;
  return (
    <Button
      kind="secondary"
      label={label}
      onPress={() => navigation.dispatch(action)}
    />
  );
}
