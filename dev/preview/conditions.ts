export const PERMISSIONS = ['calendar', 'photos', 'notifications'] as const;
export type Permission = (typeof PERMISSIONS)[number];

/** What the panel has set about the world outside the app. */
export interface Conditions {
  /** A local date and time, "2027-01-07T19:00". Blank follows the real clock. */
  moment: string;
  isOffline: boolean;
  denied: Permission[];
}

const STORAGE_KEY = 'conditions';

export function readConditions(): Conditions {
  return {
    moment: '',
    isOffline: false,
    denied: [],
    ...JSON.parse(localStorage.getItem(STORAGE_KEY) ?? '{}'),
  };
}

export function keepConditions(conditions: Conditions): void {
  localStorage.setItem(STORAGE_KEY, JSON.stringify(conditions));
}

export function isDenied(permission: Permission): boolean {
  return readConditions().denied.includes(permission);
}
