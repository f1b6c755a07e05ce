export const THEME_CHOICES = ['system', 'light', 'dark'] as const;
export type ThemeChoice = (typeof THEME_CHOICES)[number];

/** This device's own choices. They are not part of the diary. */
export interface Settings {
  /** Changed through `Sync`, which also starts and stops the work. */
  syncEnabled: boolean;
  /** Sends what is typed in an artist field to the server, so it is off until asked for. */
  searchArtistsOnline: boolean;
  /** Offered for new prices. Changing it relabels nothing. */
  currency: string;
  notifyAnniversaries: boolean;
  /** The store's last answer, kept for use offline. */
  isSubscriber: boolean;
  /** Stays set after the trial, which is how it is offered only once. */
  trialEndsAt: string | null;
  /** Tells a subscription that has ended from one that never began. */
  hasSubscribed: boolean;
  theme: ThemeChoice;
  lastBackupAt: string | null;
}

export function defaultSettings(localCurrency: string): Settings {
  return {
    syncEnabled: false,
    searchArtistsOnline: false,
    currency: localCurrency,
    notifyAnniversaries: true,
    isSubscriber: false,
    trialEndsAt: null,
    hasSubscribed: false,
    theme: 'system',
    lastBackupAt: null,
  };
}
