import {useNavigation} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {useGetFestivalQuery} from '../../../../state/festivalApi';
import {Chip} from '../../../../ui/Chip';

export function FestivalLink({festivalId}: {festivalId: string}): ReactNode {
  const navigation = useNavigation();
  const festival = useGetFestivalQuery(festivalId).currentData;
  return (
    festival && (
      <Chip
        icon="tent"
        label={festival.name}
        aria-label={`Open ${festival.name} in the planner`}
        onPress={() => navigation.navigate('Festival', {festivalId})}
      />
    )
  );
}
