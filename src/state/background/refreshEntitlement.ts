import {keepEntitlement} from '../billingApi';
import type {BackgroundTask} from './BackgroundTask';

/** Notices a subscription that began or ended outside the app. */
export const refreshEntitlement: BackgroundTask = ({diary, services}) => {
  const refresh = async (): Promise<void> => {
    try {
      await keepEntitlement(diary, await services.billing.entitlement());
    } catch {
      // Offline, the store's last answer stands.
    }
  };
  refresh();
  return [services.lifecycle.onForeground(refresh)];
};
