import type {Download, Locator, Page} from '@playwright/test';

type Name = string | RegExp;

/** Works the preview as a person would: by what controls are called. */
export class Driver {
  readonly page: Page;

  constructor(page: Page) {
    this.page = page;
  }

  async open(path: string = '/'): Promise<void> {
    await this.page.goto(path, {waitUntil: 'commit'});
    await this.heading('Diary').waitFor({timeout: 120_000});
  }

  /** Sets the phone's text size. Call it before `open`. */
  async enlargeText(scale: number): Promise<void> {
    await this.page.addInitScript(
      value => localStorage.setItem('textScale', value),
      String(scale),
    );
  }

  button(name: Name): Locator {
    return this.page.getByRole('button', {name, exact: true});
  }

  heading(name: Name): Locator {
    return this.page.getByRole('heading', {name, exact: true});
  }

  textbox(name: Name): Locator {
    return this.page.getByRole('textbox', {name, exact: true});
  }

  tap(name: Name): Promise<void> {
    return this.button(name).first().click();
  }

  /** Taps a button that shares a file, which the preview downloads. */
  async download(name: Name): Promise<Download> {
    const [file] = await Promise.all([
      this.page.waitForEvent('download'),
      this.tap(name),
    ]);
    return file;
  }

  choose(name: Name): Promise<void> {
    return this.page.getByRole('radio', {name, exact: true}).click();
  }

  openTab(name: string): Promise<void> {
    return this.page.getByRole('tab', {name}).click();
  }

  type(label: Name, text: string): Promise<void> {
    return this.textbox(label).fill(text);
  }
}
