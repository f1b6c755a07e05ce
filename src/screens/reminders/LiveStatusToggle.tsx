import type {ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import type {Concert} from '../../domain/concert';
import {clockTimeOf, isDay} from '../../domain/dates';
import {
  LIVE_UNTIL,
  liveWindowOf,
  wasLoggedAfterwards,
} from '../../reminders/liveStatus';
import {
  useHasLiveStatusQuery,
  useSwitchLiveStatusMutation,
} from '../../state/remindersApi';
import {space} from '../../theme/metrics';
import {Card} from '../../ui/Card';
import {Notice} from '../../ui/Notice';
import {SwitchRow} from '../../ui/SwitchRow';
import {useFormat} from '../../ui/useFormat';
import {NotificationsOffNotice} from './NotificationsOffNotice';
import {useMinute} from './useMinute';

/** Stays past midnight, when the show is already attended, for as long as there is a status to switch off. */
export function LiveStatusToggle({concert}: {concert: Concert}): ReactNode {
  const {id, date, cancelled, markedSeen} = concert;
  const format = useFormat();
  const now = useMinute();
  const {from, until} = liveWindowOf(concert);
  const canBeLive =
    isDay(date) &&
    !cancelled &&
    !markedSeen &&
    now < until &&
    !wasLoggedAfterwards(concert);
  const {currentData: isOn} = useHasLiveStatusQuery(id, {skip: !canBeLive});
  const [switchLiveStatus, {error}] = useSwitchLiveStatusMutation();

  if (!canBeLive || isOn === undefined) {
    return null;
  }
  const end = format.time(LIVE_UNTIL);
  const hours =
    now < from
      ? `from ${format.time(clockTimeOf(new Date(from)))} to ${end} on the day`
      : `until ${end}`;
  return (
    <>
      <Card style={styles.card}>
        <SwitchRow
          icon="broadcast"
          title="Live status"
          subtitle={
            isOn
              ? `On your lock screen ${hours}`
              : 'This show stays off your lock screen'
          }
          value={isOn}
          onChange={value => switchLiveStatus({id, isOn: value})}
        />
      </Card>
      <Notice message={error?.message} />
      {isOn && <NotificationsOffNotice loss="alert you on the day" />}
    </>
  );
}

const styles = StyleSheet.create({card: {paddingVertical: space.sm}});
