import {api} from '../api';
import {keepEntitlement} from '../billingApi';
import type {BackgroundTask} from './BackgroundTask';

/** Notices a subscription that began or ended outside the app. */
export const refreshEntitlement: BackgroundTask = ({
  diary,
  services,
  store,
}) => {
  const refresh = async (): Promise<void> => {
    try {
      if (await keepEntitlement(diary, await services.billing.entitlement())) {
        store.dispatch(api.util.invalidateTags(['settings']));
      }
    } catch {
      // Offline, the store's last answer stands.
    }
  };
  refresh();
  return [services.lifecycle.onForeground(refresh)];
};
