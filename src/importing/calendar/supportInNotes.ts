import {uniq} from 'es-toolkit/array';
import {isSameName} from '../../domain/names';
import {readSupportLine, splitActs} from '../text/lineUp';
import {readPlace} from '../text/places';
import {isName} from '../ticket/lineKinds';
import {inlineLabel} from '../ticket/pairLabels';
import {supportInSentences} from '../ticket/supportInSentences';
import {isKnownCity} from '../words/cities';
import {VENUE_WORD} from '../words/places';
import {TOUR} from '../words/topics';

/** The support acts that an event's notes name. */
export function supportInNotes(sentences: string[], artist: string): string[] {
  const marked = sentences.flatMap(sentence => {
    const labelled = inlineLabel(sentence);
    return labelled?.label === 'support'
      ? splitActs(labelled.text)
      : (readSupportLine(sentence) ?? []);
  });
  return uniq(
    marked.length > 0
      ? marked
      : [
          ...underHeadliner(sentences, artist),
          ...supportInSentences(sentences, artist),
        ],
  );
}

/** Notes that open with the headliner's bare name go on with the rest of the bill. */
function underHeadliner(
  [first = '', text = '']: string[],
  artist: string,
): string[] {
  const isAct =
    isSameName(first, artist) &&
    isName({text}) &&
    ![TOUR, VENUE_WORD, /[:\d]/].some(sign => sign.test(text)) &&
    !isKnownCity(readPlace(text).city ?? '');
  return isAct ? splitActs(text) : [];
}
