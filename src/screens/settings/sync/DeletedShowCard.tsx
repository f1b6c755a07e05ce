import {useState, type ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {joinKnown} from '../../../domain/words';
import {useRestoreConcertMutation} from '../../../state/syncApi';
import type {DeletedConcert} from '../../../storage/sync/recentlyDeleted';
import {space} from '../../../theme/metrics';
import {IconButton} from '../../../ui/IconButton';
import {ItemCard} from '../../../ui/ItemCard';
import {Notice} from '../../../ui/Notice';
import {Thumbnail} from '../../../ui/Thumbnail';
import {useFormat} from '../../../ui/useFormat';

export function DeletedShowCard({show}: {show: DeletedConcert}): ReactNode {
  const format = useFormat();
  const [restoreConcert] = useRestoreConcertMutation();
  const [problem, setProblem] = useState<string>();

  const handleRestore = async (): Promise<void> => {
    const {error} = await restoreConcert(show.id);
    setProblem(error?.message);
  };

  return (
    <View style={styles.show}>
      <ItemCard
        title={show.artist}
        lines={[joinKnown([format.date(show.date), show.venue?.name])]}
        tags={[
          {
            label: `${format.count(show.daysLeft, 'day')} left`,
            tone: 'warning',
          },
        ]}
        picture={
          <Thumbnail
            name={show.artist}
            photoId={show.photos[0]?.id}
            size={52}
          />
        }>
        <IconButton
          icon="restore"
          label={`Restore ${show.artist}`}
          onPress={handleRestore}
        />
      </ItemCard>
      <Notice message={problem} />
    </View>
  );
}

const styles = StyleSheet.create({show: {gap: space.sm}});
