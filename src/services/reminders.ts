import type {Links} from './device';

// Moments are milliseconds since 1970 here, so that they can be compared and stored as they are.

export type NotificationKind = 'live' | 'set' | 'anniversary';

export interface NotificationPayload {
  kind: NotificationKind;
  title: string;
  body: string;
  /** What a tap opens. */
  link: string;
  /** Only a live status has this. */
  live?: {
    countdownTo: number | null;
    endsAt: number;
    /** It takes over from an earlier notification of the same show, whose countdown has run out. */
    isUpdate: boolean;
  };
}

export interface NotificationScheduler {
  /** Replaces any with the same id. A moment that has passed means now. */
  schedule(id: string, at: Date, payload: NotificationPayload): Promise<void>;
  /** Also takes it off the screen. */
  cancel(id: string): Promise<void>;
  /** Those that are waiting, and those on screen. */
  listIds(): Promise<string[]>;
}

export interface NotificationAccess {
  permission: 'unasked' | 'granted' | 'denied';
  /** False while Android may hold notifications back to save power. */
  isPunctual: boolean;
}

export interface NotificationPermission {
  read(): Promise<NotificationAccess>;
  /** Shows the system's prompt, and waits for the answer. */
  request(): Promise<void>;
  /** Opens the Android setting behind `isPunctual`. */
  openAlarmSettings(): Promise<void>;
}

export interface Countdown {
  /** "Doors" or "On stage". */
  label: string;
  to: number;
}

export interface LiveStatus {
  artist: string;
  /** Blank when the show has no venue. */
  place: string;
  /** "Doors 19:00 · On stage 21:00", or as much of it as is known. */
  times: string;
  countdown: Countdown | null;
  endsAt: number;
  link: string;
}

export interface LiveActivity {
  /** Starts it afresh. Null ends it. */
  show(status: LiveStatus | null): Promise<void>;
}

/** The native projects know the widgets by these names. */
export const WIDGET_NAMES = ['NextShow', 'LastShow'] as const;
export type WidgetName = (typeof WIDGET_NAMES)[number];

export interface WidgetFace {
  overline: string;
  headline: string;
  title: string;
  detail: string;
  link: string;
}

/** Earliest first. Each face stays up until the next, and the last for good. */
export type WidgetTimeline = {from: number; face: WidgetFace}[];
export type WidgetTimelines = Record<WidgetName, WidgetTimeline>;

export interface Widgets {
  show(timelines: WidgetTimelines): Promise<void>;
}

/** Everything that the app shows outside its own screens. */
export interface ReminderServices {
  liveActivity: LiveActivity;
  permission: NotificationPermission;
  scheduler: NotificationScheduler;
  /** The links of the notifications that the user taps. */
  taps: Pick<Links, 'initial' | 'onIncoming'>;
  widgets: Widgets;
}
