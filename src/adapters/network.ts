import NetInfo from '@react-native-community/netinfo';
import type {Network} from '../services/device';

export function createNetwork(): Network {
  // Left on, the library tests the connection by calling a Google server.
  NetInfo.configure({reachabilityShouldRun: () => false});

  let isOnline = true;
  NetInfo.addEventListener(({isConnected}) => {
    isOnline = isConnected !== false;
  });
  return {
    isOnline: () => isOnline,
    onChange: listener => NetInfo.addEventListener(() => listener()),
  };
}
