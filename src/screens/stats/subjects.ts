import type {SubjectKind} from '../../domain/scope';
import type {Choice} from '../../ui/ChoiceChips';
import type {IconName} from '../../ui/Icon';

interface SubjectWords {
  /** Names the whole list. */
  title: string;
  one: string;
  many: string;
  /** What its ranking counts. */
  unit: string;
  icon: IconName;
  /** What would put something in an empty list. */
  hint: string;
}

export const SUBJECTS: Record<SubjectKind, SubjectWords> = {
  artist: {
    title: 'Artists',
    one: 'artist',
    many: 'artists',
    unit: 'show',
    icon: 'microphone-variant',
    hint: 'Everyone you see live is listed here, support acts too.',
  },
  song: {
    title: 'Songs',
    one: 'song',
    many: 'songs',
    unit: 'time',
    icon: 'music-note',
    hint: 'Add a setlist to a show, and its songs are listed here.',
  },
  venue: {
    title: 'Venues',
    one: 'venue',
    many: 'venues',
    unit: 'visit',
    icon: 'map-marker',
    hint: 'Say where a show was, and its venue is listed here.',
  },
  companion: {
    title: 'Crew',
    one: 'friend',
    many: 'friends',
    unit: 'night',
    icon: 'account-multiple',
    hint: 'Say who came to a show, and they are listed here.',
  },
  city: {
    title: 'Cities',
    one: 'city',
    many: 'cities',
    unit: 'show',
    icon: 'city-variant',
    hint: 'Give a venue its city, and it is listed here.',
  },
  country: {
    title: 'Countries',
    one: 'country',
    many: 'countries',
    unit: 'show',
    icon: 'earth',
    hint: 'Give a venue its country, and it is listed here.',
  },
};

/** The route of each subject that has a page of its own. */
export const PAGES = {
  artist: 'Artist',
  song: 'Song',
  venue: 'Venue',
  companion: 'Companion',
} as const;

export function subjectChoices<Kind extends SubjectKind>(
  kinds: Kind[],
): Choice<Kind>[] {
  return kinds.map(value => ({value, label: SUBJECTS[value].title}));
}
