import type {Act, ConcertDraft} from '../domain/concert';
import type {Day} from '../domain/dates';

/** As much of a show as its source states. An empty field is better than a guessed one. */
export interface FoundShow extends Partial<ConcertDraft> {
  /** The name of the festival that it was a set at. Saving turns it into a `festivalId`. */
  festival?: string;
}

/** What a reader falls back on where its input is silent. */
export interface ReadContext {
  today: Day;
  /** A BCP 47 tag. */
  locale: string;
  currency: string;
}

export const CANDIDATE_GROUPS = [
  'needsLook',
  'new',
  'duplicate',
  'maybe',
  'skipped',
] as const;
export type CandidateGroup = (typeof CANDIDATE_GROUPS)[number];

/** One entry of the list that the user reviews. */
export interface Candidate {
  key: string;
  show: FoundShow;
  group: CandidateGroup;
  /** Why it is in its group, written for the user. */
  reason: string;
  /** The spreadsheet rows that it was made from. */
  rows?: number[];
}

export function supportActs(names: string[]): Act[] {
  return names.map(name => ({name, role: 'support', setlist: []}));
}

/** Joins several accounts of a show. For each field, the first one that knows it wins. */
export function firstKnown(...accounts: FoundShow[]): FoundShow {
  const known: Record<string, unknown> = {};
  for (const account of accounts) {
    for (const [field, value] of Object.entries(account)) {
      if (!isBlank(value)) {
        known[field] ??= value;
      }
    }
  }
  return known;
}

function isBlank(value: unknown): boolean {
  return Array.isArray(value) ? value.length === 0 : (value ?? '') === '';
}
