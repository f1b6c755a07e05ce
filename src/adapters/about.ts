import {Platform} from 'react-native';
import {getBuildNumber, getVersion} from 'react-native-device-info';
import {parseOtherApps} from '../domain/otherApps';
import type {About} from '../services/device';

// Expo's Babel preset writes the variable's value into the bundle.
declare const process: {env: {EXPO_PUBLIC_OTHER_APPS?: string}};

export function readAbout(): About {
  return {
    version: `${getVersion()} (${getBuildNumber()})`,
    otherApps: parseOtherApps(process.env.EXPO_PUBLIC_OTHER_APPS),
    subscriptionsUrl:
      Platform.OS === 'ios'
        ? 'https://apps.apple.com/account/subscriptions'
        : 'https://play.google.com/store/account/subscriptions',
  };
}
