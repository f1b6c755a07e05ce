import type {ThemeChoice} from '../../src/domain/settings';
import type {Shell} from '../../src/services/device';

export class FakeShell implements Shell {
  clipboard = '';
  openedUrls: string[] = [];
  theme: ThemeChoice = 'system';

  async copyText(text: string): Promise<void> {
    this.clipboard = text;
  }

  async openUrl(url: string): Promise<void> {
    this.openedUrls.push(url);
  }

  setTheme(theme: ThemeChoice): void {
    this.theme = theme;
  }
}
