import type {ReactNode} from 'react';
import {useGetNotificationAccessQuery} from '../../state/remindersApi';
import {PermissionNotice} from '../../ui/PermissionNotice';

/** Shown only once the user has refused notifications. `loss` ends the sentence: "so it can’t …". */
export function NotificationsOffNotice({loss}: {loss: string}): ReactNode {
  const {data: access} = useGetNotificationAccessQuery();
  return (
    access?.permission === 'denied' && (
      <PermissionNotice
        message={`Notifications are off for Loud Years, so it can’t ${loss}.`}
      />
    )
  );
}
