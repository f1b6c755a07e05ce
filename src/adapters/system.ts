import {millisecondsInMinute} from 'date-fns/constants';
import {AppState, Linking} from 'react-native';
import type {Clock, Lifecycle, Links} from '../services/device';

export const lifecycle: Lifecycle = {
  onForeground(listener) {
    const subscription = AppState.addEventListener('change', state => {
      if (state === 'active') {
        listener();
      }
    });
    return () => subscription.remove();
  },
};

export function createClock(): Clock {
  const listeners = new Set<() => void>();
  const tick = (): void => listeners.forEach(listener => listener());
  const tickAtNextMinute = (): void => {
    setTimeout(
      () => {
        tickAtNextMinute();
        tick();
      },
      millisecondsInMinute - (Date.now() % millisecondsInMinute),
    );
  };

  tickAtNextMinute();
  lifecycle.onForeground(tick);
  return {
    now: () => new Date(),
    onTick(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}

export const links: Links = {
  initial: async () => (await Linking.getInitialURL()) ?? null,
  onIncoming(listener) {
    const subscription = Linking.addEventListener('url', ({url}) =>
      listener(url),
    );
    return () => subscription.remove();
  },
  openSystemSettings: () => Linking.openSettings(),
};
