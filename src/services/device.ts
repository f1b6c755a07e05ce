import type {ComponentType} from 'react';
import type {OtherApp} from '../domain/otherApps';
import type {ThemeChoice} from '../domain/settings';

export type Unsubscribe = () => void;

export interface Clock {
  now(): Date;
  /** Calls back at each new minute, and when the app comes forward. */
  onTick(listener: () => void): Unsubscribe;
}

export interface Lifecycle {
  onForeground(listener: () => void): Unsubscribe;
}

export interface Network {
  isOnline(): boolean;
  onChange(listener: () => void): Unsubscribe;
}

export interface Locale {
  /** A BCP 47 tag, such as "en-GB". */
  tag: string;
  currency: string;
}

export interface Links {
  /** The address that launched the app, if one did. */
  initial(): Promise<string | null>;
  onIncoming(listener: (url: string) => void): Unsubscribe;
  openSystemSettings(): Promise<void>;
}

export interface DateTimePickerProps {
  isOpen: boolean;
  mode: 'date' | 'time';
  title: string;
  /** A `Day` or a `ClockTime`, by mode. So is what `onPick` receives. */
  value: string;
  onPick(value: string): void;
  onDismiss(): void;
}

export type DateTimePicker = ComponentType<DateTimePickerProps>;

/** What this build says about itself. */
export interface About {
  version: string;
  otherApps: OtherApp[];
  /** The store's page for changing or cancelling a subscription. */
  subscriptionsUrl: string;
}

export interface Shell {
  copyText(text: string): Promise<void>;
  /** In the browser, or in the app that owns the address. */
  openUrl(url: string): Promise<void>;
  /** Makes the system's own pickers and sheets match the app. */
  setTheme(theme: ThemeChoice): void;
}
