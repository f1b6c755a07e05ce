import {takeWhile} from 'es-toolkit/array';
import {matchKey} from '../../domain/names';
import {ANY_WEEKDAY} from '../text/dates';
import {splitActs, SUPPORT} from '../text/lineUp';
import {supportInRunningOrder} from '../text/runningOrder';
import {isName} from './lineKinds';

const LINE_UP =
  /^(?:line[- ]?up|artists|bands|acts|künstler|artistes|programmation|artistas|cartel|artiesten|出演者?) ?: ?(.*)/i;
/** Where the names end in a sentence that goes on: at a date, or at a word in small letters that joins no names. */
const AFTER_NAMES =
  / (?!(?:and|the|of|de|und|et|y) )\p{Ll}|[!|]|(?<=\p{L}{3})\.(?: |$)| [-–—] /u;
/** In a blurb, this brings in a singer on a record. */
const FEATURING = /f(?:ea)?t/i;
const AT_DATE = new RegExp(String.raw` ${ANY_WEEKDAY}[,.]? (?:\S+ )?\d`, 'i');

/** The support acts that have no line of their own: in a line-up, a running order or the midst of a sentence. */
export function supportInSentences(
  sentences: string[],
  artist: string,
): string[] {
  const listed = sentences.flatMap(
    (sentence, index) =>
      lineUpAt(index, sentences) ?? supportIn(sentence, artist),
  );
  // A line-up names the headliner too.
  return [...listed, ...supportInRunningOrder(sentences, artist)].filter(
    text => isName({text}) && !matchKey(artist).includes(matchKey(text)),
  );
}

/** The acts follow the heading, or stand under it on a line each. */
function lineUpAt(index: number, sentences: string[]): string[] | undefined {
  const [, acts] = LINE_UP.exec(sentences[index] ?? '') ?? [];
  if (acts !== '') {
    return acts === undefined ? undefined : splitActs(acts);
  }
  return takeWhile(
    sentences.slice(index + 1),
    text => isName({text}) && !text.includes(':'),
  ).flatMap(splitActs);
}

/** Guests may be another show's, unless the sentence has named the artist. */
function supportIn(sentence: string, artist: string): string[] {
  const mark = SUPPORT.exec(sentence);
  if (!mark?.index || FEATURING.test(mark[0])) {
    return [];
  }
  const isOfShow =
    mark[0].includes('support from') ||
    matchKey(sentence.slice(0, mark.index)).includes(matchKey(artist));
  const [undated = ''] =
    ` ${sentence.slice(mark.index + mark[0].length)}`.split(AT_DATE, 1);
  const [names = ''] = undated.split(AFTER_NAMES, 1);
  return isOfShow ? splitActs(names) : [];
}
