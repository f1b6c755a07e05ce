import {setStringAsync} from 'expo-clipboard';
import {Appearance, Linking} from 'react-native';
import type {Shell} from '../services/device';

export const shell: Shell = {
  async copyText(text) {
    await setStringAsync(text);
  },
  openUrl: url => Linking.openURL(url),
  setTheme: theme =>
    Appearance.setColorScheme(theme === 'system' ? 'unspecified' : theme),
};
