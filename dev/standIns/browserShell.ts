import type {Shell} from '../../src/services/device';

export const browserShell: Shell = {
  copyText: text => navigator.clipboard.writeText(text),
  openUrl: async url => window.alert(`A phone would open ${url} now.`),
  setTheme(theme) {
    document.documentElement.style.colorScheme =
      theme === 'system' ? 'light dark' : theme;
  },
};
