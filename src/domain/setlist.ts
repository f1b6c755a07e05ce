import type {ConcertDraft, SetlistSong} from './concert';
import {tidyName} from './names';

/** One act's songs at one show. */
export interface Performance {
  artist: string;
  songs: SetlistSong[];
}

type Bill = Pick<ConcertDraft, 'artist' | 'setlist' | 'acts'>;

/** Everyone on the bill, main artist first. */
export function performancesOf({artist, setlist, acts}: Bill): Performance[] {
  return [
    {artist, songs: setlist},
    ...acts.map(act => ({artist: act.name, songs: act.setlist})),
  ];
}

/** Puts back setlists that are in the order `performancesOf` gave. */
export function withPerformances<Show extends Bill>(
  show: Show,
  [main, ...others]: Performance[],
): Show {
  return {
    ...show,
    setlist: main?.songs ?? show.setlist,
    acts: show.acts.map((act, index) => ({
      ...act,
      setlist: others[index]?.songs ?? act.setlist,
    })),
  };
}

const ENCORE_HEADING =
  /^[^\p{L}\p{N}]*(?:(?:first|second|third|\d\w\w) )?encores?(?: ?#?\d| break)?[^\p{L}\p{N}]*$/iu;
const SET_HEADING =
  /^[^\p{L}\p{N}]*(?:main set|set ?list|set (?:\d|i+|one|two|three))[^\p{L}\p{N}]*$/iu;
const BULLET = /^[-–—•*·] /;
/** "3. ", "3) " or "#3 - ", but not the start of "4:44", "5.15" or "1-2 Crush on You". */
const PUNCTUATED_NUMBER = /^#?\d{1,3}(?:[.):](?!\d)| [-–—] ) ?/;
const BARE_NUMBER = /^#?(\d{1,3}) (?=\S)/;
const COVER_NOTE = / ?[([](?:[^()[\]]* )?cover(?: of [^()[\]]*)?[)\]]/i;

/** Reads a pasted setlist: a song a line, with or without numbering. */
export function parseSetlist(text: string): SetlistSong[] {
  const lines = text
    .split(/[\r\n\u2028]/)
    .map(tidyName)
    .filter(line => line && !SET_HEADING.test(line));
  const numbering = countsUp(lines.filter(line => !ENCORE_HEADING.test(line)))
    ? BARE_NUMBER
    : null;

  const songs: SetlistSong[] = [];
  let isEncore = false;
  for (const line of lines) {
    if (ENCORE_HEADING.test(line)) {
      isEncore = true;
      continue;
    }
    const prefix = [PUNCTUATED_NUMBER, BULLET, numbering].find(pattern =>
      pattern?.test(line),
    );
    const title = (prefix ? line.replace(prefix, '') : line)
      .replace(COVER_NOTE, '')
      .trim();
    const isCover = COVER_NOTE.test(line);
    const previous = songs.at(-1);
    if (title) {
      songs.push({title, isEncore, isCover});
    } else if (isCover && previous) {
      // Copied from a web page, the note lands on the line under its song.
      previous.isCover = true;
    }
  }
  return songs;
}

/** A bare number is numbering only if the lines count up: "15 Step" and "99 Problems" are titles. */
function countsUp(lines: string[]): boolean {
  const numbers = lines
    .filter(line => line.replace(COVER_NOTE, ''))
    .map(line => Number(BARE_NUMBER.exec(line)?.[1]));
  return (
    numbers.length > 1 &&
    numbers.every(
      (number, index) => number === 1 || number - 1 === numbers[index - 1],
    )
  );
}
