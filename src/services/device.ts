import type {ComponentType} from 'react';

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
