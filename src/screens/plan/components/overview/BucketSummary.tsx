import {useNavigation} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import {
  useGetBucketListQuery,
  useGetSongWishesQuery,
} from '../../../../state/bucketApi';
import {space} from '../../../../theme/metrics';
import {Card} from '../../../../ui/Card';
import {Icon} from '../../../../ui/Icon';
import {ListRow} from '../../../../ui/ListRow';
import {useFormat} from '../../../../ui/useFormat';
import {BucketProgress} from '../bucket/BucketProgress';

export function BucketSummary(): ReactNode {
  const navigation = useNavigation();
  const format = useFormat();
  const {data: items = []} = useGetBucketListQuery();
  const {data: wishes = []} = useGetSongWishesQuery();
  const top = items.find(item => !item.done);
  const unheard = wishes.filter(wish => !wish.doneConcertId).length;
  const chevron = <Icon name="chevron-right" tone="secondary" />;
  return (
    <>
      <Card style={styles.card}>
        <ListRow
          icon="flag-checkered"
          title="Bucket list"
          subtitle={
            top
              ? `Top of the list: ${top.label}`
              : 'Artists, venues and festivals to see'
          }
          trailing={chevron}
          onPress={() => navigation.navigate('BucketList')}
        />
        {items.length > 0 && <BucketProgress items={items} />}
      </Card>
      <Card style={styles.card}>
        <ListRow
          icon="music-note"
          title="Songs to hear"
          subtitle={
            unheard > 0
              ? `${format.count(unheard, 'song')} still to catch live`
              : 'The ones to catch live'
          }
          trailing={chevron}
          onPress={() => navigation.navigate('SongWishes')}
        />
      </Card>
    </>
  );
}

const styles = StyleSheet.create({card: {paddingVertical: space.sm}});
