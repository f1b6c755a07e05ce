import {useNavigation} from '@react-navigation/native';
import {millisecondsInMinute, minutesInHour} from 'date-fns/constants';
import {LinearGradient} from 'expo-linear-gradient';
import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {joinKnown} from '../../domain/words';
import {liveStatusAt} from '../../reminders/liveStatus';
import type {ComingShow} from '../../reminders/Outlook';
import type {Countdown} from '../../services/reminders';
import {useGetShowsAroundTodayQuery} from '../../state/remindersApi';
import {stageLightsFor} from '../../theme/colors';
import {radius, space} from '../../theme/metrics';
import {WIDGET_LIGHT} from '../../theme/widgets';
import {AppText} from '../../ui/AppText';
import {Icon} from '../../ui/Icon';
import {Touchable} from '../../ui/Touchable';
import {useFormat} from '../../ui/useFormat';
import {useMinute} from './useMinute';

/** The live status inside the app: a banner for each show whose window is open. */
export function TonightBanner(): ReactNode {
  const {data: shows = []} = useGetShowsAroundTodayQuery();
  return shows.map(show => <ShowBanner key={show.id} show={show} />);
}

function ShowBanner({show}: {show: ComingShow}): ReactNode {
  const navigation = useNavigation();
  const now = useMinute();
  const status = liveStatusAt(now, show, useFormat());
  if (!status) {
    return null;
  }

  const {artist, countdown, times, place} = status;
  const overline = joinKnown([
    'Tonight',
    countdown && timeLeft(countdown, now),
  ]);
  const details = joinKnown([times, place], '\n');
  return (
    <Touchable
      aria-label={joinKnown([overline, artist, times, place], ', ')}
      onPress={() => navigation.navigate('Concert', {concertId: show.id})}>
      <LinearGradient
        colors={stageLightsFor(artist)}
        {...WIDGET_LIGHT}
        style={styles.banner}>
        <View style={styles.words}>
          <AppText variant="overline" tone="onButton">
            {overline}
          </AppText>
          <AppText variant="sheetTitle" tone="onButton" usualLines={2}>
            {artist}
          </AppText>
          {details !== '' && (
            <AppText variant="secondary" tone="onButton">
              {details}
            </AppText>
          )}
        </View>
        <Icon name="chevron-right" tone="onButton" />
      </LinearGradient>
    </Touchable>
  );
}

/** "Doors in 2 h 15 min" */
function timeLeft({label, to}: Countdown, now: number): string {
  const total = Math.ceil((to - now) / millisecondsInMinute);
  const hours = Math.floor(total / minutesInHour);
  const minutes = total % minutesInHour;
  return joinKnown(
    [`${label} in`, hours > 0 && `${hours} h`, minutes > 0 && `${minutes} min`],
    ' ',
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    marginVertical: 6,
    padding: space.card,
    borderRadius: radius.card,
  },
  words: {flex: 1, gap: space.xs},
});
