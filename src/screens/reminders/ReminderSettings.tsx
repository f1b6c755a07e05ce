import type {ReactNode} from 'react';
import {
  ANNIVERSARY_TIME,
  MINUTES_BEFORE_SET,
} from '../../reminders/planNotifications';
import {useServices} from '../../services/ServicesContext';
import {useGetNotificationAccessQuery} from '../../state/remindersApi';
import {useSavePreferencesMutation, useSettings} from '../../state/settingsApi';
import {Icon} from '../../ui/Icon';
import {ListRow} from '../../ui/ListRow';
import {Notice} from '../../ui/Notice';
import {SwitchRow} from '../../ui/SwitchRow';
import {useFormat} from '../../ui/useFormat';
import {WidgetsRow} from './components/WidgetsRow';
import {NotificationsOffNotice} from './NotificationsOffNotice';

export function ReminderSettings(): ReactNode {
  const {links, reminders} = useServices();
  const format = useFormat();
  const {notifyAnniversaries} = useSettings();
  const {data: access} = useGetNotificationAccessQuery();
  const [savePreferences, {error}] = useSavePreferencesMutation();
  const leavesApp = <Icon name="open-in-new" size={20} tone="secondary" />;

  return (
    <>
      <NotificationsOffNotice loss="remind you of shows, sets or anniversaries" />
      <SwitchRow
        icon="history"
        title="Anniversaries"
        subtitle={`At ${format.time(ANNIVERSARY_TIME)}, for shows with photos or 4+ stars`}
        value={notifyAnniversaries}
        onChange={isOn => savePreferences({notifyAnniversaries: isOn})}
      />
      <Notice message={error?.message} />
      <ListRow
        icon="broadcast"
        title="Show day"
        subtitle={`Live status, and alerts ${MINUTES_BEFORE_SET} min before your sets`}
        trailing={leavesApp}
        onPress={links.openSystemSettings}
      />
      {access?.permission === 'granted' && !access.isPunctual && (
        <ListRow
          icon="alarm"
          tone="warning"
          title="Get reminders on time"
          subtitle="They can be an hour late until you allow alarms and reminders"
          trailing={leavesApp}
          onPress={() => reminders.permission.openAlarmSettings()}
        />
      )}
      <WidgetsRow />
    </>
  );
}
