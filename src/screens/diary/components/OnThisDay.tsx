import {useNavigation} from '@react-navigation/native';
import {useState, type ReactNode} from 'react';
import {View} from 'react-native';
import {joinKnown} from '../../../domain/words';
import {useGetOnThisDayQuery} from '../../../state/statsApi';
import type {Memory} from '../../../storage/stats/readOnThisDay';
import {space} from '../../../theme/metrics';
import {themedStyles} from '../../../theme/useTheme';
import {AppText} from '../../../ui/AppText';
import {Button} from '../../../ui/Button';
import {Card} from '../../../ui/Card';
import {Icon} from '../../../ui/Icon';
import {useFormat} from '../../../ui/useFormat';

/** More than this would push the diary itself off the screen. */
const SHOWN_AT_FIRST = 2;

export function OnThisDay(): ReactNode {
  const {data: memories = []} = useGetOnThisDayQuery();
  const [isExpanded, setIsExpanded] = useState(false);
  const shown = isExpanded ? memories : memories.slice(0, SHOWN_AT_FIRST);
  return (
    <View>
      {shown.map(memory => (
        <MemoryCard key={memory.show.id} {...memory} />
      ))}
      {shown.length < memories.length && (
        <Button
          kind="plain"
          label={`${memories.length - shown.length} more on this day`}
          onPress={() => setIsExpanded(true)}
        />
      )}
    </View>
  );
}

function MemoryCard({yearsAgo, show, otherShows}: Memory): ReactNode {
  const styles = useStyles();
  const navigation = useNavigation();
  const format = useFormat();
  const when = `${format.count(yearsAgo, 'year')} ago today`;
  const what = joinKnown(
    [
      show.artist,
      otherShows > 0 && `and ${otherShows} more`,
      show.venueName && `at ${show.venueName}`,
    ],
    ' ',
  );

  const handlePress = (): void =>
    otherShows > 0
      ? navigation.navigate('Shows', {
          title: format.date(show.date),
          scope: {period: show.date},
        })
      : navigation.navigate('Concert', {concertId: show.id});

  return (
    <Card
      aria-label={`${when}: ${what}`}
      onPress={handlePress}
      style={styles.card}>
      <Icon name="history" tone="accent" />
      <View style={styles.words}>
        <AppText variant="overline" tone="accent">
          {when}
        </AppText>
        <AppText variant="label" usualLines={2}>
          {what}
        </AppText>
      </View>
      <Icon name="chevron-right" tone="accent" />
    </Card>
  );
}

const useStyles = themedStyles(colors => ({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    marginVertical: 6,
    paddingVertical: space.md,
    borderColor: colors.selectedBorder,
    backgroundColor: colors.selectedFill,
  },
  words: {flex: 1, gap: 2},
}));
