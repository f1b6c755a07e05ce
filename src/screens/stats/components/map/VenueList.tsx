import {useNavigation} from '@react-navigation/native';
import {FlashList} from '@shopify/flash-list';
import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import type {VisitedVenue} from '../../../../storage/stats/readVisitedVenues';
import {space} from '../../../../theme/metrics';
import {VenueRow} from './VenueRow';

interface Props {
  venues: VisitedVenue[];
  opens: 'Venue' | 'EditVenue';
  header: ReactNode;
}

export function VenueList({venues, opens, header}: Props): ReactNode {
  const navigation = useNavigation();
  const {bottom} = useSafeAreaInsets();
  return (
    <FlashList
      data={venues}
      keyExtractor={venue => venue.id}
      ListHeaderComponent={
        header ? <View style={styles.header}>{header}</View> : null
      }
      renderItem={({item}) => (
        <VenueRow
          venue={item}
          onPress={() => navigation.navigate(opens, {id: item.id})}
        />
      )}
      contentContainerStyle={{
        paddingHorizontal: space.gutter,
        paddingBottom: bottom + space.group,
      }}
    />
  );
}

const styles = StyleSheet.create({header: {paddingBottom: space.sm}});
