import {useNavigation} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {View} from 'react-native';
import {yearOf} from '../../../../domain/dates';
import {joinKnown} from '../../../../domain/words';
import type {Discovery} from '../../../../storage/stats/readDiscoveries';
import {space} from '../../../../theme/metrics';
import {themedStyles} from '../../../../theme/useTheme';
import {AppText} from '../../../../ui/AppText';
import {Card} from '../../../../ui/Card';
import {Tag} from '../../../../ui/Tag';
import {Thumbnail} from '../../../../ui/Thumbnail';
import {Touchable} from '../../../../ui/Touchable';
import {DiscoveryStory} from './DiscoveryStory';

interface Props {
  discovery: Discovery;
  /** The entry above, which tells whether this one starts a year. */
  previous?: Discovery;
}

export function TimelineEntry({discovery, previous}: Props): ReactNode {
  const styles = useStyles();
  const navigation = useNavigation();
  const {artistId, name, isGraduated} = discovery;
  const year = yearOf(discovery.firstSeenAsSupport);
  return (
    <View>
      {year !== yearOf(previous?.firstSeenAsSupport ?? '') && (
        <AppText role="heading" variant="barTitle" style={styles.year}>
          {year}
        </AppText>
      )}
      <View style={styles.rail}>
        <View style={[styles.dot, isGraduated && styles.goldDot]} />
        <Card style={styles.card}>
          <Touchable
            aria-label={joinKnown([name, isGraduated && 'Graduated'], ', ')}
            onPress={() => navigation.navigate('Artist', {id: artistId})}
            style={styles.artist}>
            <Thumbnail name={name} size={44} />
            <View style={styles.words}>
              <AppText variant="barTitle" usualLines={2}>
                {name}
              </AppText>
              {isGraduated && (
                <Tag tone="gold" icon="school" label="Graduated" />
              )}
            </View>
          </Touchable>
          <DiscoveryStory key={artistId} discovery={discovery} />
        </Card>
      </View>
    </View>
  );
}

const useStyles = themedStyles(colors => ({
  year: {paddingVertical: space.sm},
  rail: {
    marginLeft: 5,
    paddingLeft: space.card,
    paddingVertical: 6,
    borderLeftWidth: 2,
    borderColor: colors.border,
  },
  dot: {
    position: 'absolute',
    top: 38,
    left: -7,
    width: 12,
    height: 12,
    borderRadius: 6,
    backgroundColor: colors.accent,
  },
  goldDot: {backgroundColor: colors.gold},
  card: {gap: space.xs, paddingBottom: space.sm},
  artist: {flexDirection: 'row', alignItems: 'center', gap: space.md},
  words: {flex: 1, alignItems: 'flex-start', gap: 2},
}));
