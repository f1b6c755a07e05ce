import type {Unsubscribe} from '../../services/device';
import type {EndpointContext} from '../api';
import type {AppStore} from '../store';

export interface AppContext extends EndpointContext {
  store: AppStore;
}

/** Work that goes on for as long as the app runs. It returns what ends its subscriptions. */
export type BackgroundTask = (context: AppContext) => Unsubscribe[];
