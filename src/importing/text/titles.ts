import {isSameName, tidyName} from '../../domain/names';
import {supportActs, type FoundShow} from '../found';
import {MAX_LINE_LENGTH} from '../limits';
import {trimMarks} from '../words/patterns';
import {findSeller} from '../words/sellers';
import {PREFIX, SUBTITLE, SUFFIX, WITH_FAMILY} from '../words/titleWords';
import {SCREENING, SHOW_WORD, TOUR} from '../words/topics';
import {calmCapitals} from './capitals';
import {
  ASIDE,
  BETWEEN_ACTS,
  findSupportMark,
  isCommaList,
  NOBODY,
  splitActs,
  UNNAMED_ACTS,
} from './lineUp';
import {splitOffPlace} from './placeInTitle';
import type {Place} from './places';
import {withoutTourName} from './tourNames';

export interface Title {
  show: FoundShow;
  /** From "Artist at Venue". */
  place: Place;
}

const DECORATION =
  /[\u{1F000}-\u{1FAFF}\u2600-\u27BF\u2B50]|\uFE0F|\u200D|(?<=\p{L})!{2,}/gu;
export const PRESENTS =
  /(?:^| )(?:proudly |(?:is|are) (?:proud|pleased) to )?(?:presents|(?<!^the \S+ )present|welcomes|(?<= )welcome$|pres\.|pr[äa]sentier(?:t|en)|pr[ée]sente(?:nt)?|presentan?|presenteert|featuring(?=:)|(?<=\| )an evening with)(?:[:.… ]+|$)/i;
/** The "with" of a subtitle such as "an hour filled with songs and stories" brings in no act. */
const PROSE = /^\p{Ll}+ \p{Ll}/u;
const QUOTED = /^["“„«] ?([^"“”«»]+?) ?["“”»]$/;
const OWN_WORK =
  /^(?:["“„«]|(?:his|her|their|sein\w*|ihr\w*|son|leur|sus?|zijn|haar|hun) )/;
const AND_OTHERS = new RegExp(` (?:&|and|und|et|y) ${UNNAMED_ACTS}$`, 'i');
/** In a note to oneself such as "Low gig with Ana", a first name is company and not a support act. */
const COMPANY =
  / (?:with|w\/|mit|avec|con|met) \p{Lu}\p{Ll}+(?: (?:and|&|und|et|y|en) \p{Lu}\p{Ll}+)?$/u;

export function looksLikeBilling(text: string): boolean {
  return (
    findSupportMark(text) !== null ||
    PRESENTS.test(text) ||
    (TOUR.test(text) && SUBTITLE.test(text))
  );
}

/** Takes the artist and the support acts out of an event's name, leaving the promoter, the tour and the small print. */
export function readTitle(text: string, knownVenue?: string): Title {
  const whole = withoutHost(
    tidyName(text.slice(0, MAX_LINE_LENGTH).replace(DECORATION, ' ')),
    knownVenue,
  )
    .replace(PREFIX, '')
    .replace(WITH_FAMILY, '')
    .replace(QUOTED, '$1');
  const {billing, place} = splitOffPlace(
    withoutPromoter(SHOW_WORD.test(text) ? whole.replace(COMPANY, '') : whole),
    knownVenue,
  );

  const mark = findSupportMark(billing);
  const headline = mark?.index ? billing.slice(0, mark.index) : billing;
  const rest = mark?.index ? billing.slice(mark.index + mark[0].length) : '';
  const support = SUBTITLE.test(headline) && PROSE.test(rest) ? '' : rest;
  const name = withoutTourName(trimMarks(headline.replace(ASIDE, ''))).replace(
    AND_OTHERS,
    '',
  );
  const [artist = '', ...sharing] = isCommaList(name)
    ? splitActs(name)
    : name.split(BETWEEN_ACTS);

  return {
    show: {
      artist: calmCapitals(
        trimMarks(artist.replace(SUFFIX, '')).replace(QUOTED, '$1'),
      ),
      acts: supportActs([
        ...sharing.filter(act => !NOBODY.test(act)),
        ...splitActs(support.split(SUBTITLE)[0] ?? ''),
      ]),
      type: SCREENING.test(text) ? 'screening' : undefined,
    },
    place,
  };
}

/** A listing can open with its seller or its venue, or end in its venue with no mark before it. */
function withoutHost(title: string, venue: string = ''): string {
  const [, opening, rest = ''] =
    /^(.{1,40}?)(?::| [-–|]) (.+)/.exec(title) ?? [];
  const isHost =
    opening &&
    (isSameName(opening, venue) ||
      (opening.split(' ').length <= 2 && findSeller(opening)));
  const isBeforeVenue =
    venue !== '' &&
    title.endsWith(` ${venue}`) &&
    !splitOffPlace(title, venue).place.name;
  if (isBeforeVenue) {
    return title.slice(0, -venue.length - 1).replace(/ at$/, '');
  }
  return isHost ? rest : title;
}

function withoutPromoter(title: string): string {
  const [presenter = '', presented] = title.split(PRESENTS);
  if (!presented) {
    return presenter;
  }
  const presentsOwnTour =
    OWN_WORK.test(presented) ||
    (/^the .* tour\b/i.test(presented) && !SUBTITLE.test(presented));
  return presentsOwnTour ? `${presenter} - ${presented}` : presented;
}
