import {useState, type ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {joinKnown} from '../../../domain/words';
import {useRestoreConcertMutation} from '../../../state/syncApi';
import type {DeletedConcert} from '../../../storage/sync/recentlyDeleted';
import {space} from '../../../theme/metrics';
import {AppText} from '../../../ui/AppText';
import {Card} from '../../../ui/Card';
import {Notice} from '../../../ui/Notice';
import {RoundButton} from '../../../ui/RoundButton';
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
    <Card style={styles.card}>
      <View style={styles.line}>
        <Thumbnail name={show.artist} photoId={show.photos[0]?.id} size={56} />
        <View style={styles.words}>
          <AppText variant="heading" numberOfLines={2}>
            {show.artist}
          </AppText>
          <AppText variant="secondary" tone="secondary" numberOfLines={2}>
            {joinKnown([format.date(show.date), show.venue?.name])}
          </AppText>
          <AppText variant="caption" tone="warning">
            {format.count(show.daysLeft, 'day')} left
          </AppText>
        </View>
        <RoundButton
          icon="restore"
          label={`Restore ${show.artist}`}
          onPress={handleRestore}
        />
      </View>
      <Notice message={problem} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {gap: space.md, padding: space.md},
  line: {flexDirection: 'row', alignItems: 'center', gap: space.md},
  words: {flex: 1, gap: 2},
});
